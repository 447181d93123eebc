import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `listener` when the screen loses focus, and when the calling component unmounts. */
export function useLeaveEffect(listener: () => void): void {
  const navigation = useNavigation();
  const handleLeave = useEffectEvent(listener);
  useEffect(() => {
    const unsubscribe = navigation.addListener('blur', () => handleLeave());
    return () => {
      unsubscribe();
      handleLeave();
    };
  }, [navigation]);
}
