import Big from 'big.js';
import { addDecimals } from './decimal';

export function isWholePacks(quantity: number, packSize: number): boolean {
  return new Big(quantity).mod(packSize).eq(0);
}

/** Moves to the next whole number of packs or, without `packSize`, by one unit. The result can be zero or negative. */
export function stepQuantity(quantity: number, direction: 1 | -1, packSize: number | null): number {
  if (packSize === null) return addDecimals(quantity, direction);
  const packCount = new Big(quantity).div(packSize).round(0, direction === 1 ? Big.roundDown : Big.roundUp);
  return packCount.plus(direction).times(packSize).toNumber();
}
