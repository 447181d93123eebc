import Big from 'big.js';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses typed input with `.` or `,` as the decimal separator. Returns NaN for anything else. */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Trailing zeros of typed input count, so that the price `1,800` is refused and not read as 1.80. */
export function countDecimals(value: string | number): number {
  const text = typeof value === 'number' ? new Big(value).toFixed() : value.trim();
  return text.split(/[.,]/)[1]?.length ?? 0;
}

export function convertToCents(amount: number): number {
  return new Big(amount).times(100).round(0, Big.roundHalfUp).toNumber();
}

export function addDecimals(left: number, right: number): number {
  return new Big(left).plus(right).toNumber();
}
