import { insertCustomer } from '../../test/builders/customers';
import { createTestDependencies } from '../../test/createTestDependencies';
import { findIntegrityViolation } from './schemaRepository';

test('finds a row that violates a CHECK constraint', async () => {
  const dependencies = await createTestDependencies();
  const { database } = dependencies;
  await insertCustomer(dependencies);
  await database.execute('PRAGMA ignore_check_constraints = ON');
  await database.execute("UPDATE customers SET business_name = ''");
  await database.execute('PRAGMA ignore_check_constraints = OFF');

  expect(await findIntegrityViolation(database)).toBe('CHECK constraint failed in customers');
});

test('finds an index that lacks a row', async () => {
  const dependencies = await createTestDependencies();
  const { database } = dependencies;
  await insertCustomer(dependencies);
  await database.execute('CREATE INDEX incomplete ON customers (city) WHERE FALSE');
  await database.execute('PRAGMA writable_schema = ON');
  await database.execute("UPDATE sqlite_schema SET sql = replace(sql, 'WHERE FALSE', '') WHERE name = 'incomplete'");
  await database.execute('PRAGMA writable_schema = RESET');

  expect(await findIntegrityViolation(database)).toBe('wrong # of entries in index incomplete');
});
