import { insertCustomer } from '../../../test/builders/customers';
import { insertOrder } from '../../../test/builders/orders';
import { insertProduct } from '../../../test/builders/products';
import { insertSupplier } from '../../../test/builders/suppliers';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { saveSupplier } from '../suppliers';
import { ensureOrderPdf } from './orderPdf';
import { getOrderWithLines } from './orders';
import { shareOrder } from './shareOrder';
import { saveTradeTerms } from './tradeTerms';

let dependencies;
let parties;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  parties = {
    customerId: await insertCustomer(dependencies, { businessName: 'Bar Roma' }),
    supplierId: await insertSupplier(dependencies, { email: 'sales@example.com', commissionPercent: 7.35 }),
  };
});

const insertSignedOrder = async (fields) =>
  (await insertOrder(dependencies, { ...parties, status: 'signed', ...fields })).id;
const readPdf = async (orderId) =>
  dependencies.fileStorage.readMediaFile(await ensureOrderPdf(dependencies, orderId)).toString();

async function readSharedCsv(orderId) {
  await shareOrder(dependencies, { orderId, includesCsv: true });
  return dependencies.fileStorage.readText(dependencies.documentSharer.requests[0].filePaths[1]);
}

describe('PDF', () => {
  test('shows every term, escaped', async () => {
    const terms = {
      customerCode: '<C-7>',
      paymentTerms: '<30 days>',
      usualDiscount: '50+10',
      deliveryAddress: '<Dock>',
    };
    await saveTradeTerms(dependencies, { ...parties, ...terms });

    const html = await readPdf(await insertSignedOrder());

    for (const expectedText of ['&lt;C-7&gt;', '&lt;30 days&gt;', 'Usual discount: 50+10%', '&lt;Dock&gt;']) {
      expect(html).toContain(expectedText);
    }
  });

  test.each([
    [{ discountPercent: 45, additionalDiscountPercents: [10, 5] }, '>45+10+5%<'],
    [{ note: '<Gift wrap>' }, 'Note: &lt;Gift wrap&gt;'],
    [{ isFreeGoods: true }, '>Free goods<'],
  ])('prints the line %j', async (line, expectedHtml) => {
    expect(await readPdf(await insertSignedOrder({ lines: [line] }))).toContain(expectedHtml);
  });

  test('keeps a line on the page of the signature', async () => {
    const html = await readPdf(await insertSignedOrder({ lines: new Array(20).fill({}) }));

    expect(
      html
        .split('<section')
        .slice(1)
        .map((page) => page.includes('<td>'))
    ).toEqual([true, true]);
  });

  test('continues one very long paragraph of notes on further pages', async () => {
    const html = await readPdf(await insertSignedOrder({ notes: 'remark '.repeat(2000) }));

    const wordCounts = html
      .split('<section')
      .slice(1)
      .map((page) => page.split('remark').length - 1);
    expect(Math.max(...wordCounts)).toBeLessThan(1000);
    expect(wordCounts.reduce((sum, count) => sum + count)).toBe(2000);
  });
});

describe('sharing', () => {
  test('proposes the supplier’s e-mail, a subject and a readable file name', async () => {
    await shareOrder(dependencies, { orderId: await insertSignedOrder() });

    expect(dependencies.documentSharer.requests).toMatchObject([
      {
        recipientEmail: 'sales@example.com',
        subject: 'Order 1 - Bar Roma',
        filePaths: [expect.stringMatching(/\/Order 1 - Bar Roma\.pdf$/)],
      },
    ]);
  });

  test('attaches the lines as CSV, with formulas as text', async () => {
    const productId = await insertProduct(dependencies, parties.supplierId, { code: 'A1', name: '=1+1' });
    const lines = [{ productId, quantity: 3, discountPercent: 50, additionalDiscountPercents: [10], note: 'Cold' }];

    const csv = await readSharedCsv(await insertSignedOrder({ lines }));

    expect(csv.split('\r\n')[1]).toBe("1,2027-01-10,Bar Roma,,A1,'=1+1,3,bottle,10.00,50+10,22,13.50,EUR,,Cold");
  });
});

describe('commission', () => {
  const selectCommissions = () =>
    dependencies.database.execute('SELECT commission_percent AS percent, commission_cents AS cents FROM orders');

  test('is the supplier’s rate of the subtotal, rounded half up', async () => {
    await insertSignedOrder();

    expect(await selectCommissions()).toEqual([{ percent: 7.35, cents: 74 }]);
  });

  test('keeps its snapshot after the rate changes', async () => {
    await insertSignedOrder();

    await saveSupplier(dependencies, { id: parties.supplierId, name: 'A', logoFilePath: null, commissionPercent: 20 });

    expect(await selectCommissions()).toEqual([{ percent: 7.35, cents: 74 }]);
  });

  test('is not recorded for a draft', async () => {
    await insertOrder(dependencies, parties);

    expect(await selectCommissions()).toEqual([{ percent: null, cents: 0 }]);
  });

  test('is absent from the order that screens receive, the PDF and the CSV', async () => {
    const orderId = await insertSignedOrder();

    const texts = [
      JSON.stringify(await getOrderWithLines(dependencies, orderId)),
      await readPdf(orderId),
      await readSharedCsv(orderId),
    ];

    expect(texts.join()).not.toMatch(/commission|7\.35|0\.74/i);
  });
});
