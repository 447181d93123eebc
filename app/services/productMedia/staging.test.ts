import { stageImages, stageSheet } from '../../../test/builders/products';
import { createTestDependencies } from '../../../test/createTestDependencies';

const MAX_SHEET_BYTES = 20 * 2 ** 20;

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

describe('stageProductImage', () => {
  test('stores a JPEG of at most 2048 px and a thumbnail', async () => {
    await stageImages(dependencies, ['photo']);
    expect(dependencies.imageResizer.requests).toEqual([
      { maxSidePixels: 2048, format: 'jpg' },
      { maxSidePixels: 512, format: 'jpg' },
    ]);
  });

  test.each([
    ['PNG', '\x89PNG\r\n\x1a\n'],
    ['extended WebP', 'RIFF\n\0\0\0WEBPVP8X'],
  ])('stores a %s as PNG, which keeps transparency', async (_format, signature) => {
    const [image] = await stageImages(dependencies, [Buffer.from(signature, 'latin1')]);
    expect([image.path, image.thumbnailPath]).toEqual([expect.stringMatching(/png$/), expect.stringMatching(/png$/)]);
  });

  test('rejects an unreadable image and leaves no file', async () => {
    await expect(stageImages(dependencies, ['corrupt'])).rejects.toMatchObject({ code: 'imageUnreadable' });
    expect(dependencies.fileStorage.files.size).toBe(0);
  });
});

describe('stageTechSheet', () => {
  test('accepts a PDF of exactly 20 MB', async () => {
    const { sizeBytes } = await stageSheet(dependencies, '%PDF-'.padEnd(MAX_SHEET_BYTES));
    expect(sizeBytes).toBe(MAX_SHEET_BYTES);
  });

  test('accepts a byte order mark and a line break before the signature', async () => {
    const { path } = await stageSheet(dependencies, '\uFEFF\r\n%PDF-1.7');
    expect(dependencies.fileStorage.listMediaPaths()).toEqual([path]);
  });

  test('rejects a PDF one byte over 20 MB', async () => {
    const content = '%PDF-'.padEnd(MAX_SHEET_BYTES + 1);
    await expect(stageSheet(dependencies, content)).rejects.toMatchObject({ code: 'techSheetTooLarge' });
  });

  test.each(['', '<html>%PDF-</html>'])('rejects the content %j and leaves no file', async (content) => {
    await expect(stageSheet(dependencies, content)).rejects.toMatchObject({ code: 'techSheetNotPdf' });
    expect(dependencies.fileStorage.files.size).toBe(0);
  });
});
