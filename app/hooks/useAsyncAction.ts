import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, useRef, useState } from 'react';
import { useFeedback } from '@/context/FeedbackContext';

/**
 * Wraps a button's handler so that repeated taps act once, and shows the error of a call that fails until the next
 * call. A call is ignored until the outcome of the previous one has rendered, and while the screen is unfocused: a
 * screen that slides away still receives taps.
 */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const { showError, dismissError } = useFeedback();
  const navigation = useContext(NavigationContext);
  // State alone would admit a second tap that arrives before the next render.
  const isLockedRef = useRef(false);
  // An object, so that each finished call renders, even when React batches its start and its end.
  const [status, setStatus] = useState<{ isRunning: boolean; error?: unknown }>({ isRunning: false });

  // An action that unmounts its component stays locked, because this effect does not run again.
  useLayoutEffect(() => {
    if (!status.isRunning) isLockedRef.current = false;
  }, [status]);

  async function runAction(...args: Args): Promise<void> {
    if (isLockedRef.current || navigation?.isFocused() === false) return;
    isLockedRef.current = true;
    if (status.error) dismissError(status.error);
    setStatus({ isRunning: true });
    try {
      await action(...args);
      setStatus({ isRunning: false });
    } catch (error) {
      showError(error);
      setStatus({ isRunning: false, error });
    }
  }

  return [runAction, status.isRunning] as const;
}
