import fc from 'fast-check';
import { removeOrderLine, saveProductLine, updateDraftPrices } from '@/services/orders/draftLines';
import { deleteDraft, duplicateOrder, saveDraftHeader, saveDraftTerms } from '@/services/orders/drafts';
import { ensureOrderPdf } from '@/services/orders/orderPdf';
import { cancelOrder, getOrderWithLines, markOrderSent } from '@/services/orders/orders';
import { signOrder } from '@/services/orders/signOrder';
import { deleteProduct } from '@/services/products';
import { buildOrderHeader } from '../builders/orders';
import { SIGNATURE_BASE64 } from '../constants';
import { defineOrderCommand, definePartyCommand, runIfAllowed } from './commandModel';

const percentArbitrary = fc.integer({ min: 0, max: 9999 }).map((hundredths) => hundredths / 100);
const lineArbitrary = fc.record({
  quantity: fc.integer({ min: 1, max: 99_999 }).map((thousandths) => thousandths / 1000),
  discountPercent: percentArbitrary,
  additionalDiscountPercents: fc.array(percentArbitrary, { maxLength: 2 }),
  unitPriceCents: fc.option(fc.nat(100_000), { nil: undefined }),
  isFreeGoods: fc.boolean(),
  note: fc.constantFrom(null, "L'olio <extra>"),
});

async function saveLine(dependencies, order, { line }) {
  const { header, productId } = order;
  const [product] = await dependencies.database.execute('SELECT is_archived FROM products WHERE id = ?', [productId]);
  const lineKind = line.isFreeGoods ? 'free' : 'paid';
  const hasLine = order.lineKinds.includes(lineKind);
  const isAllowed = order.status === 'draft' && (hasLine || product?.is_archived === 0);
  const isSaved = await runIfAllowed(dependencies, isAllowed, () =>
    saveProductLine(dependencies, { header, productId, ...line })
  );
  if (isSaved && !hasLine) order.lineKinds.push(lineKind);
}

async function signDraft(dependencies, order) {
  const request = { orderId: order.header.id, signaturePngBase64: SIGNATURE_BASE64 };
  const isAllowed = order.status === 'draft' && order.lineKinds.length > 0;
  if (await runIfAllowed(dependencies, isAllowed, () => signOrder(dependencies, request))) {
    order.status = 'signed';
    await ensureOrderPdf(dependencies, order.header.id);
  }
}

async function createOrder(dependencies, { supplierId, customerId, productId }, input, model) {
  const header = await buildOrderHeader(dependencies, { supplierId, customerId });
  const order = { header, productId, status: 'draft', lineKinds: [] };
  await saveDraftHeader(dependencies, header);
  model.data.orders.push(order);
  await saveLine(dependencies, order, input);
  if (input.isSigned) await signDraft(dependencies, order);
}

const createOrderCommand = definePartyCommand(
  'createOrder',
  { line: lineArbitrary, isSigned: fc.boolean() },
  createOrder
);

export const ORDER_COMMANDS = [
  // Repeating a command raises its frequency.
  ...Array(4).fill(createOrderCommand),
  defineOrderCommand('saveLine', { line: lineArbitrary }, saveLine),
  defineOrderCommand('sign', {}, signDraft),
  defineOrderCommand('removeLine', {}, async (dependencies, order) => {
    const [line] = (await getOrderWithLines(dependencies, order.header.id)).lines;
    if (!line) return;
    const removeLine = () => removeOrderLine(dependencies, { header: order.header, lineId: line.id });
    if (await runIfAllowed(dependencies, order.status === 'draft', removeLine)) {
      order.lineKinds = order.lineKinds.filter((lineKind) => lineKind !== (line.isFreeGoods ? 'free' : 'paid'));
    }
  }),
  defineOrderCommand('saveTerms', { isDefault: fc.boolean() }, (dependencies, { header, status }, { isDefault }) =>
    runIfAllowed(dependencies, status === 'draft', () =>
      saveDraftTerms(dependencies, { header, isDefault, usualDiscount: '50+10', paymentTerms: '30 days' })
    )
  ),
  defineOrderCommand('updatePrices', {}, (dependencies, { header, status }) =>
    runIfAllowed(dependencies, status === 'draft', () => updateDraftPrices(dependencies, { header }))
  ),
  defineOrderCommand('archiveProduct', {}, async (dependencies, { productId, lineKinds }) => {
    if (lineKinds.length > 0) await deleteProduct(dependencies, productId);
  }),
  defineOrderCommand('markSent', {}, async (dependencies, order) => {
    const markSent = () => markOrderSent(dependencies, order.header.id);
    if (await runIfAllowed(dependencies, order.status === 'signed', markSent)) order.status = 'sent';
  }),
  defineOrderCommand('cancel', {}, async (dependencies, order) => {
    const isAllowed = ['draft', 'signed'].includes(order.status);
    const cancel = () => cancelOrder(dependencies, order.header.id);
    if (await runIfAllowed(dependencies, isAllowed, cancel)) order.status = 'cancelled';
  }),
  defineOrderCommand('deleteDraft', {}, async (dependencies, order, _input, { data }) => {
    if (await runIfAllowed(dependencies, order.status === 'draft', () => deleteDraft(dependencies, order.header.id))) {
      data.orders.splice(data.orders.indexOf(order), 1);
    }
  }),
  defineOrderCommand('duplicate', {}, async (dependencies, { header, productId, lineKinds }, _input, { data }) => {
    const id = await duplicateOrder(dependencies, header.id);
    data.orders.push({ header: { ...header, id }, productId, status: 'draft', lineKinds: [...lineKinds] });
  }),
];
