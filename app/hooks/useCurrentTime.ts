import { useEffect, useReducer } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useForegroundEffect } from './useForegroundEffect';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the clock's time, and renders again periodically and on each return to the foreground. */
export function useCurrentTime(): Date {
  const { clock } = useAdapters();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useForegroundEffect(forceRender);
  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return clock.getCurrentTime();
}
