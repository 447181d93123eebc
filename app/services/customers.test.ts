import { selectCustomer } from '@/database/customerRepository';
import { insertCustomer } from '../../test/builders/customers';
import { buildAttachment, getInstantInMinutes, insertEvent } from '../../test/builders/events';
import { insertOrder } from '../../test/builders/orders';
import { insertRound } from '../../test/builders/rounds';
import { createTestDependencies } from '../../test/createTestDependencies';
import { deleteCustomer } from './customers';

let dependencies;
let customerId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  customerId = await insertCustomer(dependencies);
});

function selectCustomerIds(table) {
  return dependencies.database.execute(`SELECT customer_id AS customerId FROM ${table}`);
}

test.each(['draft', 'signed', 'cancelled'])('refuses to delete a customer with a %s order', async (status) => {
  await insertOrder(dependencies, { customerId, status });

  await expect(deleteCustomer(dependencies, customerId)).rejects.toMatchObject({ code: 'customerHasOrders' });
});

test('deletes a customer without orders', async () => {
  await deleteCustomer(dependencies, customerId);

  expect(await selectCustomer(dependencies.database, customerId)).toBeNull();
});

test("deletes the customer's events and no others", async () => {
  const otherCustomerId = await insertCustomer(dependencies);
  await insertEvent(dependencies, { customerId });
  await insertEvent(dependencies, { customerId: otherCustomerId });

  await deleteCustomer(dependencies, customerId);

  expect(await selectCustomerIds('events')).toEqual([{ customerId: otherCustomerId }]);
});

test("deletes the customer's round stops and no others", async () => {
  await insertRound(dependencies, { stops: [{ name: 'Bar Sport' }, { name: 'Hotel Roma' }] });
  const [deletedStop, expectedStop] = await selectCustomerIds('round_stops');

  await deleteCustomer(dependencies, deletedStop.customerId);

  expect(await selectCustomerIds('round_stops')).toEqual([expectedStop]);
});

test("deletes the media files of the customer's events and no others", async () => {
  await insertEvent(dependencies, { attachments: [await buildAttachment(dependencies)] });
  const expectedPaths = dependencies.fileStorage.listMediaPaths();
  const attachments = [await buildAttachment(dependencies), await buildAttachment(dependencies, { type: 'audio' })];
  await insertEvent(dependencies, { customerId, attachments });

  await deleteCustomer(dependencies, customerId);

  expect(dependencies.fileStorage.listMediaPaths()).toEqual(expectedPaths);
});

test('keeps the media files when the deletion fails', async () => {
  await insertEvent(dependencies, {
    customerId,
    attachments: [await buildAttachment(dependencies, { type: 'audio' })],
  });
  dependencies.sqlDriver.isDiskFull = true;

  await expect(deleteCustomer(dependencies, customerId)).rejects.toThrow('disk is full');

  expect(dependencies.fileStorage.listMediaPaths()).toHaveLength(1);
});

test("cancels the notifications of the customer's events and no others", async () => {
  dependencies.permissionManager.statuses.notifications = 'granted';
  const reminderAt = getInstantInMinutes(dependencies, 60);
  const otherEventId = await insertEvent(dependencies, { reminderAt });
  await insertEvent(dependencies, { customerId, reminderAt });

  await deleteCustomer(dependencies, customerId);

  expect([...dependencies.notificationScheduler.pendingNotifications.keys()]).toEqual([otherEventId]);
});
