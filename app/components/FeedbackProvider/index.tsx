import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { LAYOUT } from '@/config/layout';
import { type Feedback, FeedbackContext } from '@/context/FeedbackContext';
import { translateError } from '@/lang/translateError';
import { ConfirmationDialog, type PendingConfirmation } from './ConfirmationDialog';
import { type Message, MessageBar } from './MessageBar';
import { SheetHost } from './SheetHost';

const MESSAGE_DURATION_MS = 4000;
const ERROR_DURATION_MS = 8000;

/** Hosts the sheets of its children, and shows confirmations and messages above them. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  const [message, setMessage] = useState<Message | null>(null);

  const feedback = useMemo<Feedback>(
    () => ({
      requestConfirmation(request) {
        Keyboard.dismiss();
        return new Promise<boolean>((resolve) => setConfirmation({ ...request, resolve })).finally(() =>
          setConfirmation(null)
        );
      },
      showMessage: (text, action) => setMessage({ text, action, durationMs: MESSAGE_DURATION_MS }),
      showError: (error) => setMessage({ text: translateError(t, error), error, durationMs: ERROR_DURATION_MS }),
      dismissError: (error) => setMessage((current) => (current?.error === error ? null : current)),
    }),
    [t]
  );

  return (
    <FeedbackContext value={feedback}>
      <View aria-hidden={confirmation !== null} collapsable={false} style={LAYOUT.fill}>
        <SheetHost>{children}</SheetHost>
      </View>
      {confirmation && <ConfirmationDialog confirmation={confirmation} />}
      <MessageBar message={message} onDismiss={() => setMessage(null)} />
    </FeedbackContext>
  );
}
