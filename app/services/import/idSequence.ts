import { v4 as createUuid } from 'uuid';

const COUNTER_DIGIT_COUNT = 8;

/**
 * Returns a generator of UUIDs that share 90 random bits and end in a counter. On a phone, each `createUuid` call
 * crosses to native code for its random bytes, which is too slow for every row of an import.
 */
export function createIdSequence(): () => string {
  const prefix = createUuid().slice(0, -COUNTER_DIGIT_COUNT);
  let counter = 0;
  return () => prefix + (counter++).toString(16).padStart(COUNTER_DIGIT_COUNT, '0');
}
