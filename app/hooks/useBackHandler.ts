import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While mounted, Android's back button calls `listener` and does not navigate. */
export function useBackHandler(listener: () => void): void {
  const handleBack = useEffectEvent(listener);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
