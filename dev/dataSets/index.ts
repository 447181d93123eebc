import type { SqlExecutor } from '@/database/database';
import { upsertSettings } from '@/database/settingsRepository';
import { convertToCalendarDate } from '@/domain/calendarDate';
import { convertToUnitVector, type Coordinates } from '@/domain/distance';
import type { Dependencies } from '@/services/dependencies';
import { resolveMediaPath } from '@/services/mediaFiles';
import { createSqlExpressions } from './sqlExpressions';
import { buildStatements, IMAGE_PATH, SIGNATURE_PATH, THUMBNAIL_PATH } from './statements';

/** `largestCatalogSize` products belong to the first supplier; the others share the rest. */
const DATA_SET_SIZES = {
  usual: { productCount: 5000, largestCatalogSize: 500, customerCount: 1000, orderCount: 10_000, eventCount: 10_000 },
  large: {
    productCount: 100_000,
    largestCatalogSize: 50_000,
    customerCount: 10_000,
    orderCount: 100_000,
    eventCount: 100_000,
  },
};

export type DataSetName = keyof typeof DATA_SET_SIZES;

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mO80O7/HwAGTQKnq5nUAwAAAABJRU5ErkJggg==';

/** SQLite has no trigonometric functions on the phone, so the vectors are computed here. */
async function updateUnitVectors(transaction: SqlExecutor): Promise<void> {
  const pins = await transaction.execute<Coordinates & { rowid: number }>(
    'SELECT rowid, lat, lon FROM customers WHERE lat IS NOT NULL'
  );
  await transaction.execute(
    `UPDATE customers SET unit_x = value ->> 'x', unit_y = value ->> 'y', unit_z = value ->> 'z'
     FROM json_each(?) WHERE customers.rowid = value ->> 'rowid'`,
    [JSON.stringify(pins.map((pin) => ({ rowid: pin.rowid, ...convertToUnitVector(pin) })))]
  );
}

/** Fills an empty database with three years of generated work. The same `seed` gives the same rows. */
export async function insertDataSet(dependencies: Dependencies, name: DataSetName, seed: number): Promise<void> {
  const { database, fileStorage, clock } = dependencies;
  for (const mediaPath of [IMAGE_PATH, THUMBNAIL_PATH, SIGNATURE_PATH]) {
    await fileStorage.writeBase64(resolveMediaPath(fileStorage, mediaPath), ONE_PIXEL_PNG);
  }
  const statements = buildStatements(
    DATA_SET_SIZES[name],
    convertToCalendarDate(clock.getCurrentTime()),
    createSqlExpressions(seed)
  );
  const [{ cache_size: appCacheSize }] = await database.execute<{ cache_size: number }>('PRAGMA cache_size');
  await database.execute('PRAGMA cache_size = -600000');
  await database.runTransaction(async (transaction) => {
    for (const statement of statements) await transaction.execute(statement);
    await updateUnitVectors(transaction);
    await upsertSettings(transaction, { currency: 'EUR', countryCode: 'IT' });
  });
  await database.execute(`PRAGMA cache_size = ${appCacheSize}`);
}
