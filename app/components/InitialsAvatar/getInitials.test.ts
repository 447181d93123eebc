import { getInitials } from './getInitials';

test.each([
  ['Bottega del Portico', 'BP'],
  ['Alimentari Centrale S.r.l.', 'AC'],
  ['F.lli Rossi & C. S.n.c.', 'FR'],
  ['bar sport', 'BS'],
  ['“Èlite”', 'È'],
  ['***', ''],
])('%s has the initials "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
