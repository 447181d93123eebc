import Big from 'big.js';
import { type Discount, listDiscountPercents } from './discount';
import { AppError } from './errors';

export interface PricedLine extends Discount {
  unitPriceCents: number;
  quantity: number;
  vatPercent: number;
}

export interface OrderTotals {
  subtotalCents: number;
  vatCents: number;
  totalCents: number;
  /** In ascending order of rate. */
  vatByRate: { vatPercent: number; vatCents: number }[];
}

// Big division rounds to a fixed precision; multiplication is exact.
const ONE_PERCENT = new Big('0.01');

export function assertSafeCents(cents: number): number {
  if (!Number.isSafeInteger(cents)) {
    throw new AppError('totalTooLarge', `cents=${cents} exceeds Number.MAX_SAFE_INTEGER`);
  }
  return cents;
}

function roundToCents(exactCents: Big): number {
  return assertSafeCents(exactCents.round(0, Big.roundHalfUp).toNumber());
}

export function calculatePercentCents(cents: number, percent: number): number {
  return roundToCents(new Big(cents).times(percent).times(ONE_PERCENT));
}

export function calculateLineTotalCents(line: PricedLine): number {
  const exactCents = listDiscountPercents(line).reduce(
    (cents, percent) => cents.times(new Big(100).minus(percent)).times(ONE_PERCENT),
    new Big(line.unitPriceCents).times(line.quantity)
  );
  return roundToCents(exactCents);
}

export function calculateOrderTotals(lines: PricedLine[]): OrderTotals {
  const vatCentsByRate = new Map<number, number>();
  let subtotalCents = 0;
  let vatCents = 0;
  for (const line of lines) {
    const lineTotalCents = calculateLineTotalCents(line);
    const lineVatCents = calculatePercentCents(lineTotalCents, line.vatPercent);
    subtotalCents += lineTotalCents;
    vatCents += lineVatCents;
    vatCentsByRate.set(line.vatPercent, (vatCentsByRate.get(line.vatPercent) ?? 0) + lineVatCents);
  }
  const vatByRate = Array.from(vatCentsByRate, ([vatPercent, cents]) => ({ vatPercent, vatCents: cents }));
  vatByRate.sort((left, right) => left.vatPercent - right.vatPercent);
  return { subtotalCents, vatCents, totalCents: assertSafeCents(subtotalCents + vatCents), vatByRate };
}
