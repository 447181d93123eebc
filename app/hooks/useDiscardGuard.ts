import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDiscardConfirmation } from './useDiscardPrompt';

/**
 * Asks before the screen is left, by any means, while `hasUnsavedInput`. Returns a function that lifts the guard; call
 * it after a save and before navigating.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const requestDiscardConfirmation = useDiscardConfirmation();
  const isLiftedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isLiftedRef.current) {
      if (!(await requestDiscardConfirmation())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isLiftedRef.current = true;
  };
}
