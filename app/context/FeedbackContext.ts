import { createContext, useContext } from 'react';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MessageAction {
  label: string;
  onPress(): void;
}

export interface Feedback {
  /** Resolves with true when the user confirms. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  showMessage(message: string, action?: MessageAction): void;
  /** Shows the translated message of any thrown value. */
  showError(error: unknown): void;
  /** Hides the message of `error`, and leaves any other. */
  dismissError(error: unknown): void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback was called outside FeedbackProvider');
  return feedback;
}
