import { screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { requireOrder } from '@/services/orders/orders';
import { insertOrder } from '../../../../test/builders/orders';
import { insertProduct } from '../../../../test/builders/products';
import { insertSupplier } from '../../../../test/builders/suppliers';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { openFirstOrder } from '../../../../test/openOrder';
import { fillField, pressButton, runInteraction } from '../../../../test/renderApp';

const STORAGE_FULL_PATTERN = /storage is full/;

let dependencies;
let header;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  const supplierId = await insertSupplier(dependencies);
  const productId = await insertProduct(dependencies, supplierId, { name: 'Pesto', packSize: 6 });
  header = await insertOrder(dependencies, { supplierId, lines: [{ productId, quantity: 6 }] });
  await openFirstOrder(dependencies);
  await screen.findByLabelText('Subtotal €60.00');
});

const findOrderRow = () => screen.findByRole('button', { name: /No\. 1/ });
const getFieldText = (label) => screen.getByLabelText(label).props.value;

describe('draft', () => {
  test.each([
    [true, 1],
    [false, 0],
  ])('with notes focused=%p, scrolls %p times when the keyboard opens', async (isFocused, expectedScrollCount) => {
    TextInput.prototype.isFocused.mockReturnValue(isFocused);
    ScrollView.prototype.scrollTo.mockClear();

    await runInteraction(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(expectedScrollCount);
  });

  test('stores notes as they are typed', async () => {
    await fillField('Notes', 'Mornings only');

    expect(await requireOrder(dependencies.database, header.id)).toMatchObject({ notes: 'Mornings only' });
  });

  test('keeps notes that could not be stored, and says so', async () => {
    dependencies.sqlDriver.isDiskFull = true;

    await fillField('Notes', 'Mornings only');

    expect(await screen.findByText(STORAGE_FULL_PATTERN)).toBeOnTheScreen();
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    expect(getFieldText('Notes')).toBe('Mornings only');
  });

  test('leaves the list after it is deleted', async () => {
    await pressButton('More actions');
    await pressButton(/Delete draft/);
    await pressButton('Delete');

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });

  test('is listed as cancelled after it is cancelled', async () => {
    await pressButton('More actions');
    await pressButton(/Cancel order/);
    await pressButton('Cancel order');

    expect(await within(await findOrderRow()).findByText('Cancelled')).toBeOnTheScreen();
  });

  test('is listed with its new total after a line changes', async () => {
    await pressButton(/Pesto/);
    await pressButton('Increase quantity');
    await pressButton('Done');

    await pressButton('Save');

    expect(await within(await findOrderRow()).findByText('€146.40')).toBeOnTheScreen();
  });

  test('stays a draft when the signature cannot be stored', async () => {
    await pressButton('Sign');
    await pressButton('Signature pad');
    dependencies.fileStorage.isDiskFull = true;

    await pressButton('Confirm');

    expect(await screen.findByText(STORAGE_FULL_PATTERN)).toBeOnTheScreen();
    expect(await requireOrder(dependencies.database, header.id)).toMatchObject({ status: 'draft' });
  });

  test('applies the usual discount entered in its terms', async () => {
    await pressButton(/Terms and delivery address/);
    await fillField('Usual discount', '50+10');
    await pressButton('Save');

    expect(await screen.findByLabelText('Subtotal €27.00')).toBeOnTheScreen();
  });
});

describe('line sheet', () => {
  beforeEach(() => pressButton(/Pesto/));

  test('appends a plus sign with its own key', async () => {
    await fillField('Discount', '50');

    await pressButton('Add a further discount');

    expect(getFieldText('Discount')).toBe('50+');
  });

  test('saves a compound discount', async () => {
    await fillField('Discount', '50+10');
    await pressButton('Done');

    expect(await screen.findByText('6 × €10.00 · −50+10%')).toBeOnTheScreen();
  });

  test('shows the error of an incomplete discount', async () => {
    await fillField('Discount', '50+');
    await pressButton('Done');

    expect(await screen.findByText(/Enter a discount such as/)).toBeOnTheScreen();
  });

  test('accepts a partial pack, with a hint', async () => {
    await fillField('Quantity', '7');
    await screen.findByText('Not a multiple of the pack of 6');

    await pressButton('Done');

    expect(await screen.findByLabelText('Subtotal €70.00')).toBeOnTheScreen();
  });

  test('saves a price and a note', async () => {
    await pressButton('Price and note');
    await fillField('Unit price', '8,50');
    await fillField('Note', 'Gift wrap');
    await pressButton('Done');

    expect(await screen.findByText('6 × €8.50 · Gift wrap')).toBeOnTheScreen();
  });

  test('adds free goods as a second line', async () => {
    await pressButton('Add free goods');
    await screen.findByText('Free goods');
    await fillField('Quantity', '2');
    await pressButton('Add to order');

    expect(await screen.findByText('2 free')).toBeOnTheScreen();
    expect(screen.getByText('6 × €10.00')).toBeOnTheScreen();
  });

  test('keeps its input after a failed write', async () => {
    dependencies.sqlDriver.isDiskFull = true;

    await fillField('Quantity', '12');
    await pressButton('Done');

    expect(await screen.findByText(STORAGE_FULL_PATTERN)).toBeOnTheScreen();
    expect(getFieldText('Quantity')).toBe('12');
  });
});
