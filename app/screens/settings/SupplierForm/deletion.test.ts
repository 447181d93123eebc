import { screen } from '@testing-library/react-native';
import { selectSuppliers } from '@/database/supplierRepository';
import { insertOrder } from '../../../../test/builders/orders';
import { insertSupplier } from '../../../../test/builders/suppliers';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';

async function pressDelete(dependencies) {
  await renderApp(dependencies);
  await openTab('Settings');
  await pressButton(/Suppliers/);
  await pressButton(/\d products?/);
  await pressButton('Delete supplier');
}

test('refuses to delete a supplier with orders, without asking first', async () => {
  const dependencies = await createTestDependencies();
  await insertOrder(dependencies);

  await pressDelete(dependencies);

  expect(await screen.findByText('This supplier has orders, so it can’t be deleted.')).toBeOnTheScreen();
});

test('deletes a supplier without orders after confirmation', async () => {
  const dependencies = await createTestDependencies();
  await insertSupplier(dependencies);
  await pressDelete(dependencies);

  await pressButton('Delete');

  expect(await selectSuppliers(dependencies.database)).toEqual([]);
});
