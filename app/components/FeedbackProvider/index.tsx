import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { RADII, SIZES } from '@/config/theme';
import { type Feedback, FeedbackContext, type MessageAction } from '@/context/FeedbackContext';
import { translateError } from '@/lang/translateError';
import { ConfirmationDialog, type PendingConfirmation } from './ConfirmationDialog';

const MESSAGE_DURATION_MS = 4000;
const ERROR_DURATION_MS = 8000;

interface Message {
  text: string;
  durationMs: number;
  action?: MessageAction;
}

/** Hosts the portals of its children, and shows confirmations and messages above them. */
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
      showError(error) {
        // The keyboard would cover the message.
        Keyboard.dismiss();
        setMessage({ text: translateError(t, error), durationMs: ERROR_DURATION_MS });
      },
    }),
    [t]
  );

  return (
    <FeedbackContext value={feedback}>
      <Portal.Host>{children}</Portal.Host>
      {confirmation && <ConfirmationDialog confirmation={confirmation} />}
      {message && (
        <Snackbar
          key={message.text}
          visible
          duration={message.durationMs}
          action={message.action}
          onDismiss={() => setMessage(null)}
          wrapperStyle={styles.snackbarWrapper}
          style={styles.snackbar}
        >
          {message.text}
        </Snackbar>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and the action footer.
  snackbarWrapper: { bottom: 76, maxWidth: SIZES.readableWidth, alignSelf: 'center' },
  snackbar: { borderRadius: RADII.button },
});
