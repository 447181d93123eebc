import { hasRecentOrder, isPinOutdated } from './customer';

const PIN = { lat: 44.5, lon: 11.3, isApproximate: false };
const CUSTOMER = { address: 'Via Roma 1', postalCode: '40121', city: 'Bologna', pin: PIN };

test.each([
  ['the street changes', { address: 'Via Roma 2' }, true],
  ['the city changes', { city: 'Modena' }, true],
  ['only letter case and punctuation change', { address: 'via Roma, 1' }, false],
  ['the pin moves with the address', { city: 'Modena', pin: { ...PIN, lon: 10.9 } }, false],
  ['the pin is removed', { city: 'Modena', pin: null }, false],
])('when %s, isPinOutdated is as expected', (_description, changes, isExpected) => {
  expect(isPinOutdated(CUSTOMER, { ...CUSTOMER, ...changes })).toBe(isExpected);
});

test.each([
  ['2026-11-11', true],
  ['2026-11-10', false],
  [null, false],
])('with lastOrderDate=%s, hasRecentOrder on 2027-01-10 is %s', (lastOrderDate, isExpected) => {
  expect(hasRecentOrder({ lastOrderDate }, '2027-01-10')).toBe(isExpected);
});
