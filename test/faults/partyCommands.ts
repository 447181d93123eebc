import fc from 'fast-check';
import { deleteCustomer } from '@/services/customers';
import { deleteSupplier } from '@/services/suppliers';
import { buildAttachment, insertEvent } from '../builders/events';
import { insertSupplier } from '../builders/suppliers';
import { defineCommand, definePartyCommand, runIfAllowed } from './commandModel';
import { importPriceList, insertSampleRecords } from './sampleData';

/** Adds a supplier with one product, and a customer who orders only from that supplier. */
export async function addParties({ data }, { dependencies }) {
  data.parties.push(await insertSampleRecords(dependencies));
}

export const PARTY_COMMANDS = [
  defineCommand('addParties', addParties),
  definePartyCommand('deleteParties', {}, async (dependencies, parties, _input, { data }) => {
    const hasNoOrders = !data.orders.some(({ header }) => header.supplierId === parties.supplierId);
    await runIfAllowed(dependencies, hasNoOrders, () => deleteSupplier(dependencies, parties.supplierId));
    await runIfAllowed(dependencies, hasNoOrders, () => deleteCustomer(dependencies, parties.customerId));
    if (hasNoOrders) data.parties.splice(data.parties.indexOf(parties), 1);
  }),
  definePartyCommand('editSupplier', { percent: fc.nat(30) }, (dependencies, { supplierId }, { percent }) =>
    insertSupplier(dependencies, { id: supplierId, logo: `logo ${percent}`, commissionPercent: percent })
  ),
  definePartyCommand('importPrices', { price: fc.nat(999) }, (dependencies, { supplierId }, { price }) =>
    importPriceList(dependencies, supplierId, `code;name;price;vat;pack size\nP0;Oil ${price};${price},35;10;6`)
  ),
  definePartyCommand('addEvent', {}, async (dependencies, { customerId }) =>
    insertEvent(dependencies, { customerId, attachments: [await buildAttachment(dependencies)] })
  ),
];
