import fc from 'fast-check';
import { saveDraftTerms } from '@/services/orders/drafts';
import { getOrderWithLines } from '@/services/orders/orders';
import { signOrder } from '@/services/orders/signOrder';
import { insertOrder } from '../builders/orders';
import { insertProduct } from '../builders/products';
import { insertSupplier } from '../builders/suppliers';
import { SIGNATURE_BASE64 } from '../constants';
import { createModel, launchDevice } from './commandModel';
import { DEVICE_COMMANDS, moveToEmptyInstall } from './deviceCommands';
import { createInstall } from './install';
import { ORDER_COMMANDS } from './orderCommands';
import { addParties, PARTY_COMMANDS } from './partyCommands';

const seed = Number(process.env.MODEL_SEED ?? 1);
const runCount = Number(process.env.MODEL_RUN_COUNT ?? 10);

test('random sequences of agent operations keep the invariants', async () => {
  const commandsArbitrary = fc.commands([...PARTY_COMMANDS, ...ORDER_COMMANDS, ...DEVICE_COMMANDS], {
    maxCommands: 60,
    size: 'max',
  });

  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const model = createModel();
    const device = await launchDevice(await createInstall());
    await addParties(model, device);
    await fc.asyncModelRun(() => ({ model, real: device }), commands);
    await moveToEmptyInstall(model, device);
    await device.injector.terminateProcess();
  });

  await fc.assert(property, { seed, numRuns: runCount });
});

test('trade terms survive export and import into an empty install', async () => {
  const terms = { customerCode: 'C-17', paymentTerms: '30 days', usualDiscount: '50+10', deliveryAddress: 'Via Po 1' };
  const paidLine = { discountPercent: 45, additionalDiscountPercents: [10, 5], unitPriceCents: 42_000, note: 'Boxed' };
  const device = await launchDevice(await createInstall());
  const supplierId = await insertSupplier(device.dependencies, { commissionPercent: 10 });
  const productId = await insertProduct(device.dependencies, supplierId, { packSize: 6 });
  const lines = [
    { productId, ...paidLine },
    { productId, isFreeGoods: true },
  ];
  const header = await insertOrder(device.dependencies, { supplierId, lines });
  await saveDraftTerms(device.dependencies, { header, isDefault: true, ...terms });
  await signOrder(device.dependencies, { orderId: header.id, signaturePngBase64: SIGNATURE_BASE64 });

  await moveToEmptyInstall(createModel(), device);

  const { database } = device.dependencies;
  expect(await getOrderWithLines(device.dependencies, header.id)).toMatchObject({
    ...terms,
    lines: [{ ...paidLine, isPriceOverridden: true, packSize: 6, lineTotalCents: 19_751 }, { isFreeGoods: true }],
  });
  expect(await database.execute('SELECT commission_percent, commission_cents FROM orders')).toEqual([
    { commission_percent: 10, commission_cents: 1975 },
  ]);
  expect(await database.execute('SELECT usual_discount FROM trade_terms')).toEqual([{ usual_discount: '50+10' }]);
});
