import { insertOrder } from '../../test/builders/orders';
import { createTestDependencies } from '../../test/createTestDependencies';
import { selectUnreferencedPaths } from './mediaRepository';

test('separates referenced from unreferenced paths across several batches', async () => {
  const dependencies = await createTestDependencies();
  await insertOrder(dependencies, { status: 'signed' });
  const referencedPaths = dependencies.fileStorage.listMediaPaths();
  const expectedPaths = Array.from({ length: 2500 }, (_, index) => `media/files/${index}.jpg`);

  const paths = await selectUnreferencedPaths(dependencies.database, [...expectedPaths, ...referencedPaths]);

  expect(paths).toEqual(expectedPaths);
});
