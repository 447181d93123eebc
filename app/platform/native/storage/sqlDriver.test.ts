import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { fileStorage } from './fileStorage';
import { sqlDriver } from './sqlDriver';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn(), NitroSQLite: { native: { close: jest.fn() } } }));
jest.mock('./fileStorage', () => ({
  fileStorage: { documentsDirectory: '/documents', moveFile: jest.fn(), deletePath: jest.fn() },
}));

beforeEach(() => jest.resetAllMocks());

test('returns the rows of a statement', async () => {
  open.mockReturnValue({ executeAsync: async (_sql, [id]) => ({ results: [{ id }] }) });
  const connection = await sqlDriver.open('rows.sqlite');

  expect(await connection.execute('SELECT ? AS id', [7])).toEqual([{ id: 7 }]);
});

test('closes a connection of an earlier runtime, but never one of this runtime', async () => {
  await sqlDriver.open('reloaded.sqlite');
  await sqlDriver.open('reloaded.sqlite');

  expect(NitroSQLite.native.close.mock.calls).toEqual([['reloaded.sqlite']]);
});

test('opens a database that has no earlier connection', async () => {
  NitroSQLite.native.close.mockImplementation(() => {
    throw new Error('fresh.sqlite is not open');
  });

  await sqlDriver.open('fresh.sqlite');

  expect(open).toHaveBeenCalledWith({ name: 'fresh.sqlite' });
});

test('moves a database file into and out of the documents directory', async () => {
  await sqlDriver.importDatabaseFile('/cache/in', 'a.sqlite');
  await sqlDriver.exportDatabaseFile('a.sqlite', '/cache/out');

  expect(fileStorage.moveFile.mock.calls).toEqual([
    ['/cache/in', '/documents/a.sqlite'],
    ['/documents/a.sqlite', '/cache/out'],
  ]);
});

test('deletes the journals before the database', async () => {
  await sqlDriver.deleteDatabase('a');

  expect(fileStorage.deletePath.mock.calls.flat()).toEqual([
    '/documents/a-journal',
    '/documents/a-wal',
    '/documents/a-shm',
    '/documents/a',
  ]);
});
