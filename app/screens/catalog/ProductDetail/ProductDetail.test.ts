import { screen } from '@testing-library/react-native';
import { deleteProduct } from '@/services/products';
import { insertOrder } from '../../../../test/builders/orders';
import { insertProduct, stageImages } from '../../../../test/builders/products';
import { insertSupplier } from '../../../../test/builders/suppliers';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';

beforeEach(async () => {
  const dependencies = await createTestDependencies();
  const supplierId = await insertSupplier(dependencies);
  const productId = await insertProduct(dependencies, supplierId, {
    images: await stageImages(dependencies, ['a', 'b']),
  });
  await insertOrder(dependencies, { supplierId, lines: [{ productId }] });
  await deleteProduct(dependencies, productId);
  await renderApp(dependencies);
  await openTab('Orders');
  await pressButton(/No\. 1/);
  await pressButton(/^Olive oil/);
  await pressButton('Photos and technical sheet');
});

test('shows an archived product, opened from an order line, with its images', async () => {
  expect(await screen.findByText('This product is no longer in the catalog.')).toBeOnTheScreen();
  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

test('makes an archived product editable once it is restored', async () => {
  await screen.findByRole('button', { name: 'Restore' });
  expect(screen.queryByRole('button', { name: 'Edit product' })).toBeNull();
  await pressButton('Restore');
  expect(await screen.findByRole('button', { name: 'Edit product' })).toBeOnTheScreen();
});
