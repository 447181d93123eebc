import { selectEvent, selectTimelinePage, selectUnfinishedForms } from '@/database/eventRepository';
import { insertCustomer } from '../../test/builders/customers';
import { buildAttachment, buildEvent, getInstantInMinutes, insertEvent } from '../../test/builders/events';
import { createTestDependencies } from '../../test/createTestDependencies';
import { closeEventDraft, deleteEvent, saveEvent, saveEventDraft } from './events';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

const getEvent = (eventId) => selectEvent(dependencies.database, eventId);
const listMediaPaths = () => dependencies.fileStorage.listMediaPaths();

test('stores attachments in their sequence', async () => {
  const attachments = [];
  for (const type of ['video', 'audio', 'image']) attachments.push(await buildAttachment(dependencies, { type }));

  const eventId = await insertEvent(dependencies, { attachments });

  expect((await getEvent(eventId)).attachments).toEqual(attachments);
});

test('lists a timeline newest first, without the events of other customers', async () => {
  const customerId = await insertCustomer(dependencies);
  const newerId = await insertEvent(dependencies, { customerId });
  const olderId = await insertEvent(dependencies, { customerId, occurredAt: getInstantInMinutes(dependencies, -60) });
  await insertEvent(dependencies);

  const events = await selectTimelinePage(dependencies.database, customerId, { limit: 10, offset: 0 });

  expect(events.map(({ id }) => id)).toEqual([newerId, olderId]);
});

test('stores a photo at 2048 pixels with a thumbnail', async () => {
  await buildAttachment(dependencies, { type: 'image' });

  expect(dependencies.imageResizer.requests.map(({ maxSidePixels }) => maxSidePixels)).toEqual([2048, 320]);
});

test('rejects an unreadable photo and leaves no file', async () => {
  await expect(buildAttachment(dependencies, { content: 'corrupt' })).rejects.toMatchObject({
    code: 'imageUnreadable',
  });

  expect(dependencies.fileStorage.files.size).toBe(0);
});

test('deletes the files of an attachment that an edit removes', async () => {
  const audio = await buildAttachment(dependencies, { type: 'audio' });
  const eventId = await insertEvent(dependencies, { attachments: [await buildAttachment(dependencies), audio] });

  await saveEvent(dependencies, { ...(await getEvent(eventId)), attachments: [audio] });

  expect(listMediaPaths()).toEqual([audio.path]);
});

test('keeps the stored files when an edit fails', async () => {
  const audio = await buildAttachment(dependencies, { type: 'audio' });
  const event = await getEvent(await insertEvent(dependencies, { attachments: [audio] }));
  dependencies.sqlDriver.isDiskFull = true;

  await expect(saveEvent(dependencies, { ...event, attachments: [] })).rejects.toThrow('disk is full');

  expect(listMediaPaths()).toEqual([audio.path]);
});

test('deletes the files of a deleted event', async () => {
  const eventId = await insertEvent(dependencies, { attachments: [await buildAttachment(dependencies)] });

  await deleteEvent(dependencies, eventId);

  expect(listMediaPaths()).toEqual([]);
});

test('deletes the draft in the transaction that saves its event', async () => {
  const event = await buildEvent(dependencies);
  await saveEventDraft(dependencies, event);

  await saveEvent(dependencies, event);

  expect(await selectUnfinishedForms(dependencies.database)).toEqual([]);
});

test('closing a draft deletes its new files and keeps those of the saved event', async () => {
  const storedAudio = await buildAttachment(dependencies, { type: 'audio' });
  const eventId = await insertEvent(dependencies, { attachments: [storedAudio] });

  await closeEventDraft(dependencies, { eventId, attachments: [storedAudio, await buildAttachment(dependencies)] });

  expect(listMediaPaths()).toEqual([storedAudio.path]);
});
