import { type Customer, formatCustomerAddress } from './customer';

export type Destination = Pick<Customer, 'businessName' | 'address' | 'postalCode' | 'city' | 'pin'>;

/** Also encodes parentheses, which delimit the label of a geo: URL. */
function encodeText(text: string): string {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Prefers an exact pin, then the written address, then an approximate pin. Returns null without any of them. */
export function buildDirectionsUrl(destination: Destination, platform: 'ios' | 'android'): string | null {
  const { pin, businessName } = destination;
  const prefix = platform === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';
  const address = formatCustomerAddress(destination);
  if (address && (!pin || pin.isApproximate)) return prefix + encodeText(address);
  if (!pin) return null;
  const label = platform === 'ios' ? '' : `(${encodeText(businessName)})`;
  return `${prefix}${pin.lat.toFixed(6)},${pin.lon.toFixed(6)}${label}`;
}

const PHONE_NUMBER_PATTERN = /\+?\d[\d\s()./\-–]*/;
const MAX_PREFIX_DIGIT_COUNT = 7;

/** Dials the first number of `phone`, without an extension or a note. Returns null when `phone` has no digit. */
export function buildPhoneUrl(phone: string): string | null {
  // In "+44 (0)20 …" the bracketed trunk prefix is not dialled.
  const numberText = PHONE_NUMBER_PATTERN.exec(phone.replace(/(\+\d+\s*)\(0\)/, '$1'))?.[0];
  if (!numberText) return null;
  // A slash or a spaced dash follows an area code ("051/123456") or separates two complete numbers.
  const parts = numberText.split(/\/|\s[-–]\s/).map((part) => part.replace(/[^\d+]/g, ''));
  const isList = parts.length > 1 && parts[0].replace('+', '').length > MAX_PREFIX_DIGIT_COUNT;
  return `tel:${isList ? parts[0] : parts.join('')}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
