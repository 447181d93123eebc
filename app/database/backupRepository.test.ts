import { getOverdueSigningRange } from '@/domain/backup';
import { insertOrder } from '../../test/builders/orders';
import { createTestDependencies } from '../../test/createTestDependencies';
import { hasOrderSignedIn } from './backupRepository';

const convertToInstant = (date) => (date ? new Date(`${date}T12:00:00`).toISOString() : null);

// The order is signed on the morning of 10 January.
test.each([
  ['6 days without a backup', { today: '2027-01-16' }, false],
  ['7 days without a backup', { today: '2027-01-17' }, true],
  ['a draft', { today: '2027-02-01', status: 'draft' }, false],
  ['a backup before the signature', { today: '2027-02-01', backupDate: '2027-01-09' }, true],
  ['an old backup after the signature', { today: '2027-02-01', backupDate: '2027-01-10' }, false],
  ['a dismissal 6 days ago', { today: '2027-01-26', dismissalDate: '2027-01-20' }, false],
  ['a dismissal 7 days ago', { today: '2027-01-27', dismissalDate: '2027-01-20' }, true],
])('decides whether a backup is overdue given %s', async (_description, scenario, isExpectedOverdue) => {
  const { today, status = 'signed', backupDate, dismissalDate } = scenario;
  const dependencies = await createTestDependencies();
  await insertOrder(dependencies, { status });

  const range = getOverdueSigningRange(
    { lastBackupAt: convertToInstant(backupDate), backupNoticeDismissedAt: convertToInstant(dismissalDate) },
    today
  );

  expect(range !== null && (await hasOrderSignedIn(dependencies.database, range))).toBe(isExpectedOverdue);
});
