import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app moves to the background. */
export function useBackgroundEffect(listener: () => void): void {
  const handleBackground = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') handleBackground();
    });
    return () => subscription.remove();
  }, []);
}
