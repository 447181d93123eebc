import { fireEvent, screen } from '@testing-library/react-native';
import { requireOrder } from '@/services/orders/orders';
import { insertOrder } from '../../../../test/builders/orders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { openFirstOrder } from '../../../../test/openOrder';
import { pressButton } from '../../../../test/renderApp';

let dependencies;
let orderId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  orderId = (await insertOrder(dependencies, { status: 'signed' })).id;
});

const getStatus = async () => (await requireOrder(dependencies.database, orderId)).status;

async function openPdf() {
  await openFirstOrder(dependencies);
  await screen.findByTestId('pdf-document');
}

async function pressMenuOption(name) {
  await pressButton('More actions');
  await pressButton(name);
}

test('retries a failed PDF without a second signature', async () => {
  jest.spyOn(dependencies.pdfGenerator, 'generatePdf').mockRejectedValueOnce(new Error('Conversion failed'));
  await openFirstOrder(dependencies);
  await screen.findByText('Signed, but the PDF is missing');

  await pressButton('Retry');

  expect(await screen.findByTestId('pdf-document')).toBeOnTheScreen();
});

test.each([
  ['Mark as sent', 'sent'],
  ['Not yet', 'signed'],
])('after a share with an unknown outcome, the answer %p leaves the order %s', async (answer, expectedStatus) => {
  dependencies.documentSharer.outcome = 'unknown';
  await openPdf();
  // pressButton awaits the handler, which here awaits the answer.
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await screen.findByText('Did you send the order?');

  await pressButton(answer);

  expect(await getStatus()).toBe(expectedStatus);
});

test('attaches the CSV on request', async () => {
  await openPdf();

  await pressButton(/Attach the lines as CSV/, 'checkbox');
  await pressButton('Share');

  expect(dependencies.documentSharer.requests[0].filePaths.map((path) => path.slice(-3))).toEqual(['pdf', 'csv']);
});

test.each([
  ['Cancel order', 'cancelled'],
  ['Keep order', 'signed'],
])('answering the cancel question with %p leaves the order %s', async (answer, expectedStatus) => {
  await openPdf();
  await pressMenuOption(/Cancel order/);

  await pressButton(answer);

  expect(await getStatus()).toBe(expectedStatus);
});

test('offers no deletion of a signed order', async () => {
  await openPdf();

  await pressButton('More actions');

  await screen.findByText('Duplicate as draft');
  expect(screen.queryByText('Delete draft')).toBeNull();
});

test('opens a duplicate in the editor', async () => {
  await openPdf();

  await pressMenuOption(/Duplicate as draft/);

  expect(await screen.findByRole('heading', { name: 'Order 2' })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Total €12.20')).toBeOnTheScreen();
});
