import { useEffect, useState } from 'react';

// Longer than the interval between the keystrokes of fluent typing.
const DELAY_MS = 200;

/**
 * Returns `value` once it has stopped changing. Use it in place of `useDeferredValue` above a list: FlashList mutates
 * its layout while rendering, so after an interrupted render it passes undefined items to `renderItem`.
 */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
}
