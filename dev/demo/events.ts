import { addDays } from 'date-fns/addDays';
import { isWeekend } from 'date-fns/isWeekend';
import { set } from 'date-fns/set';
import { v4 as createUuid } from 'uuid';
import { selectEventKinds, upsertEventKind } from '@/database/eventKindRepository';
import { upsertEvent } from '@/database/eventRepository';
import type { Customer } from '@/domain/customer';
import type { Attachment, CustomerEvent } from '@/domain/event';
import type { BuiltInKindKey } from '@/domain/eventKind';
import type { Dependencies } from '@/services/dependencies';
import { type MediaWriter, runWithMediaWriter } from '@/services/mediaFiles';
import { createRandomIntegerGenerator } from '../random';
import { drawProductJpeg, type PackageShape } from './illustrations';
import { synthesizeVoiceNoteWav } from './voiceNote';

type KindKey = BuiltInKindKey | 'tasting';

const ROUTINE_NOTES: [KindKey, string][] = [
  ['directVisit', 'Checked the shelf. Sauces are selling well, the pasta more slowly.'],
  ['phoneCall', 'Delivery arrived complete.'],
  ['directVisit', 'Left the new price list and two samples of pesto.'],
  ['mailing', 'Sent the seasonal catalog.'],
  ['directVisit', 'The owner was away. Mornings before 10 are best.'],
  ['phoneCall', 'Two bottles arrived broken. The supplier will credit them.'],
  ['tasting', 'Tasted the new Sangiovese with the staff. They preferred the Riserva.'],
  ['directVisit', 'Agreed on an end-of-aisle display for three weeks.'],
  ['tradeFairContact', 'Met at the food fair. Interested in single-origin coffee.'],
  ['phoneCall', 'Asked for payment at 60 days on the next order.'],
  ['homeVisit', 'Went through the gift baskets with the owners.'],
];

/** By customer index: the age in days of the latest routine event. The customers past the end have no events. */
const LATEST_EVENT_AGES = [23, 16, 12, 20, 9, 41, 6, 130, 29, 75, 96];

const HISTORY_DAY_COUNT = 365;
const VOICE_NOTE_DURATION_SEC = 10;

async function createPhoto(mediaWriter: MediaWriter, shape: PackageShape, color: string): Promise<Attachment> {
  const path = await mediaWriter.writeBase64(drawProductJpeg(shape, color, 1024), 'jpg');
  const thumbnailPath = await mediaWriter.writeBase64(drawProductJpeg(shape, color, 240), 'jpg');
  return { id: createUuid(), type: 'image', path, thumbnailPath, durationSec: null };
}

async function createDemoAttachments(mediaWriter: MediaWriter): Promise<Attachment[]> {
  const path = await mediaWriter.writeBase64(synthesizeVoiceNoteWav(VOICE_NOTE_DURATION_SEC), 'wav');
  return [
    { id: createUuid(), type: 'audio', path, thumbnailPath: null, durationSec: VOICE_NOTE_DURATION_SEC },
    await createPhoto(mediaWriter, 'jar', '#C0402A'),
    await createPhoto(mediaWriter, 'bag', '#E0A82E'),
  ];
}

export async function insertDemoEvents(dependencies: Dependencies, customers: Customer[]): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.getCurrentTime();
  const getRandomInteger = createRandomIntegerGenerator(7);
  await upsertEventKind(database, { id: createUuid(), name: 'Tasting', isRenamed: false });
  const kinds = await selectEventKinds(database);
  const kindIds = Object.fromEntries(kinds.map(({ id, builtInKey }) => [builtInKey ?? 'tasting', id]));

  const getInstant = (dayOffset: number, hours: number, minutes = 0) =>
    set(addDays(now, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 }).toISOString();

  const buildEvent = (customerIndex: number, ageDays: number, kindKey: KindKey, text: string): CustomerEvent => ({
    id: createUuid(),
    customerId: customers[customerIndex].id,
    kindId: kindIds[kindKey],
    occurredAt: getInstant(-ageDays, 9 + getRandomInteger(9), 5 * getRandomInteger(12)),
    text,
    reminderAt: null,
    attachments: [],
  });

  const events: CustomerEvent[] = [
    {
      ...buildEvent(0, 2, 'directVisit', 'Wants the organic range for the spring window.'),
      reminderAt: getInstant(5, 9),
      attachments: await runWithMediaWriter(dependencies, createDemoAttachments),
    },
    {
      ...buildEvent(1, 4, 'phoneCall', 'New wine list in preparation. Call back with the Riserva price.'),
      reminderAt: getInstant(-1, 16),
    },
    {
      ...buildEvent(4, 3, 'tasting', 'Liked the balsamic vinegar. Bring the 250 ml gift box next time.'),
      reminderAt: getInstant(12, 10, 30),
    },
  ];
  LATEST_EVENT_AGES.forEach((latestAgeDays, customerIndex) => {
    let noteIndex = customerIndex + 1;
    for (let ageDays = latestAgeDays; ageDays < HISTORY_DAY_COUNT; ageDays += 25 + getRandomInteger(35)) {
      const weekdayAgeDays = isWeekend(addDays(now, -ageDays)) ? ageDays + 2 : ageDays;
      events.push(buildEvent(customerIndex, weekdayAgeDays, ...ROUTINE_NOTES[noteIndex++ % ROUTINE_NOTES.length]));
    }
  });
  await database.runTransaction(async (transaction) => {
    for (const event of events) await upsertEvent(transaction, event);
  });
}
