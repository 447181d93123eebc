import { buildDirectionsUrl, buildEmailUrl, buildPhoneUrl } from './contactUrls';

const EXACT_PIN = { lat: 44.5, lon: -11.25, isApproximate: false };
const APPROXIMATE_PIN = { ...EXACT_PIN, isApproximate: true };
const NO_ADDRESS = { address: null, postalCode: null, city: null };
const CUSTOMER = { businessName: 'Bar (Sport) & Co', address: 'Via Roma 1/A', postalCode: '40121', city: 'Forlì' };
const ENCODED_ADDRESS = 'Via%20Roma%201%2FA%2C%2040121%20Forl%C3%AC';

test('gives Android the exact pin and an encoded label', () => {
  expect(buildDirectionsUrl({ ...CUSTOMER, pin: EXACT_PIN }, 'android')).toBe(
    'geo:0,0?q=44.500000,-11.250000(Bar%20%28Sport%29%20%26%20Co)'
  );
});

test('gives iOS the exact pin', () => {
  expect(buildDirectionsUrl({ ...CUSTOMER, pin: EXACT_PIN }, 'ios')).toBe('maps://?daddr=44.500000,-11.250000');
});

test.each([
  ['an approximate pin', APPROXIMATE_PIN],
  ['no pin', null],
])('uses the written address with %s', (_description, pin) => {
  expect(buildDirectionsUrl({ ...CUSTOMER, pin }, 'android')).toBe(`geo:0,0?q=${ENCODED_ADDRESS}`);
});

test('uses an approximate pin without an address', () => {
  expect(buildDirectionsUrl({ ...CUSTOMER, ...NO_ADDRESS, pin: APPROXIMATE_PIN }, 'ios')).toBe(
    'maps://?daddr=44.500000,-11.250000'
  );
});

test('has no directions without a pin or an address', () => {
  expect(buildDirectionsUrl({ ...CUSTOMER, ...NO_ADDRESS, pin: null }, 'ios')).toBeNull();
});

test.each([
  ['051 000 0000', 'tel:0510000000'],
  ['+39 051/123.456', 'tel:+39051123456'],
  ['(+39) 051 - 123456', 'tel:+39051123456'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(202) 555-0100 ext. 12', 'tel:2025550100'],
  ['051 123456 / 333 1234567', 'tel:051123456'],
  ['Tel. 051 123456, cell. 333 1234567', 'tel:051123456'],
  ['unknown', null],
])('dials %j as %j', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('keeps URL syntax in an e-mail address as text', () => {
  expect(buildEmailUrl('a?b&c@example.com')).toBe('mailto:a%3Fb%26c@example.com');
});
