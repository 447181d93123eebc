import fc from 'fast-check';
import { calculateLineTotalCents, calculateOrderTotals } from './orderTotals';

function buildLine(fields) {
  return { unitPriceCents: 1000, quantity: 1, discountPercent: 0, vatPercent: 22, ...fields };
}

function divideHalfUp(numerator, denominator) {
  return (2n * numerator + denominator) / (2n * denominator);
}

test.each([
  [1285, 1, 30, 900],
  [45, 1, 30, 32],
  [100, 1.005, 0, 101],
  [6422, 2.25, 100, 0],
])('%d cents × %d at %d percent off is %d cents', (unitPriceCents, quantity, discountPercent, expectedCents) => {
  expect(calculateLineTotalCents(buildLine({ unitPriceCents, quantity, discountPercent }))).toBe(expectedCents);
});

test.each([
  [42_000, 1, [45, 10, 5], 19_751],
  [2500, 65, [50, 13], 70_688],
])(
  '%d cents × %d at the compound discount %j is rounded once, to %d cents',
  (unitPriceCents, quantity, percents, expectedCents) => {
    const [discountPercent, ...additionalDiscountPercents] = percents;
    const line = buildLine({ unitPriceCents, quantity, discountPercent, additionalDiscountPercents });

    expect(calculateLineTotalCents(line)).toBe(expectedCents);
  }
);

test('rounds VAT on each line', () => {
  const lines = [29933, 17933, 9934].map((unitPriceCents) => buildLine({ unitPriceCents, vatPercent: 20 }));

  expect(calculateOrderTotals(lines).vatCents).toBe(11561);
});

test('groups VAT by ascending rate', () => {
  const lines = [10, 4, 10].map((vatPercent) => buildLine({ vatPercent }));

  expect(calculateOrderTotals(lines).vatByRate).toEqual([
    { vatPercent: 4, vatCents: 40 },
    { vatPercent: 10, vatCents: 200 },
  ]);
});

test('rejects a total above Number.MAX_SAFE_INTEGER cents', () => {
  const lines = [buildLine({ unitPriceCents: 9_000_000_000, quantity: 999_999 })];

  expect(() => calculateOrderTotals(lines)).toThrow(expect.objectContaining({ code: 'totalTooLarge' }));
});

test('matches exact integer arithmetic', () => {
  const scaledLine = fc.record({
    unitPriceCents: fc.integer({ min: 0, max: 10_000_000 }),
    quantityThousandths: fc.integer({ min: 1, max: 999_999_000 }),
    discountBasisPoints: fc.integer({ min: 0, max: 10_000 }),
    vatBasisPoints: fc.integer({ min: 0, max: 9_999 }),
  });
  const property = fc.property(fc.array(scaledLine, { maxLength: 20 }), (scaledLines) => {
    let subtotal = 0n;
    let vat = 0n;
    for (const line of scaledLines) {
      const scaledTotal =
        BigInt(line.unitPriceCents) * BigInt(line.quantityThousandths) * BigInt(10_000 - line.discountBasisPoints);
      const lineTotal = divideHalfUp(scaledTotal, 10_000_000n);
      subtotal += lineTotal;
      vat += divideHalfUp(lineTotal * BigInt(line.vatBasisPoints), 10_000n);
    }
    const lines = scaledLines.map((line) => ({
      unitPriceCents: line.unitPriceCents,
      quantity: line.quantityThousandths / 1000,
      discountPercent: line.discountBasisPoints / 100,
      vatPercent: line.vatBasisPoints / 100,
    }));

    expect(calculateOrderTotals(lines)).toMatchObject({
      subtotalCents: Number(subtotal),
      vatCents: Number(vat),
      totalCents: Number(subtotal + vat),
    });
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
