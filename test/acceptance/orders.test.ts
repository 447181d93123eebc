import { screen } from '@testing-library/react-native';
import { requireOrder } from '@/services/orders/orders';
import { insertCustomer } from '../builders/customers';
import { insertOrder } from '../builders/orders';
import { insertProduct } from '../builders/products';
import { insertSupplier } from '../builders/suppliers';
import { SIGNATURE_BASE64 } from '../constants';
import { createTestDependencies } from '../createTestDependencies';
import { openFirstOrder } from '../openOrder';
import { openTab, pressButton, renderApp } from '../renderApp';

async function signFirstOrder(dependencies, orderId) {
  await openFirstOrder(dependencies);
  await pressButton('Sign');
  await pressButton('Signature pad');
  await pressButton('Confirm');
  await screen.findByTestId('pdf-document');
  const { pdfPath } = await requireOrder(dependencies.database, orderId);
  return dependencies.fileStorage.readMediaFile(pdfPath).toString();
}

function extractHeader(html) {
  return html.match(/<header>.*<\/header>/s)[0];
}

test('acceptance 2: the product picker shows only the products of the order’s supplier', async () => {
  const dependencies = await createTestDependencies();
  await insertCustomer(dependencies, { businessName: 'Bar Roma' });
  for (const name of ['A', 'B']) {
    const supplierId = await insertSupplier(dependencies, { name: `Supplier ${name}` });
    await insertProduct(dependencies, supplierId, { name: `Product ${name}1` });
    await insertProduct(dependencies, supplierId, { name: `Product ${name}2` });
  }
  await renderApp(dependencies);

  await openTab('Orders');
  await pressButton('Take your first order');
  await pressButton(/Bar Roma/);
  await pressButton(/Supplier A/);

  const productNames = await screen.findAllByText(/^Product [AB]\d$/);
  expect(productNames.map((element) => element.props.children)).toEqual(['Product A1', 'Product A2']);
});

test('acceptance 3: 3 × 10.00 at 10% off and 22% VAT totals 27.00, 5.94 and 32.94', async () => {
  const dependencies = await createTestDependencies();
  await insertOrder(dependencies, { lines: [{ quantity: 3, discountPercent: 10 }] });

  await openFirstOrder(dependencies);

  expect(await screen.findByLabelText('Subtotal €27.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('VAT 22% €5.94')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total €32.94')).toBeOnTheScreen();
});

test('acceptance 4: signing a draft without lines is blocked with a message', async () => {
  const dependencies = await createTestDependencies();
  await insertOrder(dependencies, { lines: [] });
  await openFirstOrder(dependencies);

  await pressButton('Sign');

  expect(await screen.findByText('Add at least one product before signing.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Signature pad')).toBeNull();
});

test('acceptance 5: a signed order has a PDF with the logo in its header and the signature', async () => {
  const dependencies = await createTestDependencies();
  const supplierId = await insertSupplier(dependencies, { logo: 'logo pixels' });
  const { id } = await insertOrder(dependencies, { supplierId });

  const html = await signFirstOrder(dependencies, id);

  expect(await screen.findByText('Signed')).toBeOnTheScreen();
  expect(extractHeader(html)).toContain(`base64,${btoa('logo pixels')}`);
  expect(html).toContain(`base64,${SIGNATURE_BASE64}`);
});

test('acceptance 6: the PDF of a supplier without a logo is headed by its name', async () => {
  const dependencies = await createTestDependencies();
  const supplierId = await insertSupplier(dependencies, { name: 'Cantina Altacosta' });
  const { id } = await insertOrder(dependencies, { supplierId });

  const header = extractHeader(await signFirstOrder(dependencies, id));

  expect(header).toContain('<div class="title">Cantina Altacosta</div>');
  expect(header).not.toContain('<img');
});
