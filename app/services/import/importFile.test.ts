import { createFakeAdapters } from '../../../test/fakes';
import { readImportFile } from './importFile';

let fileStorage;

beforeEach(() => {
  ({ fileStorage } = createFakeAdapters());
});

function readContent(content) {
  return readImportFile(fileStorage, { name: 'list', path: fileStorage.addTemporaryFile(content) });
}

test.each([
  ['a CSV file', 'code;price\n', 25, 'importCsvTooLarge'],
  ['a workbook', 'PK\x03\x04', 8, 'importWorkbookTooLarge'],
])('refuses %s one byte over its limit without reading all of it', async (_description, prefix, limit, code) => {
  const readBase64 = jest.spyOn(fileStorage, 'readBase64');
  await expect(readContent(Buffer.alloc(limit * 2 ** 20 + 1, prefix))).rejects.toMatchObject({
    code,
    params: { limit },
  });
  expect(readBase64.mock.calls).toEqual([[expect.any(String), 512]]);
});

test('deletes the temporary copy of a file that it reads', async () => {
  await readContent('code;price\nA1;1');
  expect(fileStorage.files.size).toBe(0);
});

test('deletes the temporary copy of a file that it refuses', async () => {
  await expect(readContent('%PDF-1.7')).rejects.toMatchObject({ code: 'importFileIsPdf' });
  expect(fileStorage.files.size).toBe(0);
});
