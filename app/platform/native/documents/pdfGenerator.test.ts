import { generatePDF } from 'react-native-html-to-pdf';
import { createPdfGenerator } from './pdfGenerator';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.useFakeTimers();

beforeEach(() => generatePDF.mockReset().mockResolvedValue({ filePath: '/cache/order.pdf' }));

test('requests white A4 pages without padding, outside external storage', async () => {
  await createPdfGenerator().generatePdf('<p>Order</p>');
  expect(generatePDF).toHaveBeenCalledWith({
    html: '<p>Order</p>',
    fileName: expect.any(String),
    width: 595,
    height: 842,
    padding: 0,
    bgColor: '#FFFFFF',
  });
});

test('runs one conversion at a time', async () => {
  generatePDF.mockReturnValue(new Promise(() => undefined));
  const pdfGenerator = createPdfGenerator();
  pdfGenerator.generatePdf('first').catch(() => undefined);
  pdfGenerator.generatePdf('second').catch(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
  expect(generatePDF).toHaveBeenCalledTimes(1);
  jest.clearAllTimers();
});

test('a conversion that never settles times out and does not block the next', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => undefined));
  const pdfGenerator = createPdfGenerator();
  const results = Promise.allSettled([pdfGenerator.generatePdf('first'), pdfGenerator.generatePdf('second')]);
  await jest.runAllTimersAsync();
  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: '/cache/order.pdf' }]);
});
