import { screen } from '@testing-library/react-native';
import { insertProduct, readProductMedia } from '../../../../test/builders/products';
import { insertSupplier } from '../../../../test/builders/suppliers';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { openTab, pressButton, renderApp, runInteraction } from '../../../../test/renderApp';

let dependencies;
let productId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  productId = await insertProduct(dependencies, await insertSupplier(dependencies), { code: 'OL' });
  await renderApp(dependencies);
  dependencies.documentPicker.nextSelection = ['OL.jpg', 'OL_2.jpg', 'XX.jpg'].map((name) => ({
    name,
    path: dependencies.fileStorage.addTemporaryFile(name),
  }));
  await openTab('Catalog');
  await pressButton('Import');
  await pressButton('Photos and sheets');
  await pressButton('Choose files');
});

test('previews the matched and the unmatched files', async () => {
  expect(await screen.findByLabelText('Photos: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skipped: 1')).toBeOnTheScreen();
  expect(screen.getByText('No product has this code')).toBeOnTheScreen();
});

test('deletes the picked files when the preview is closed', async () => {
  await pressButton('Close');
  expect(dependencies.fileStorage.files.size).toBe(0);
});

test.each(['Cancel', 'Close'])('%s stops the import after the current file', async (buttonName) => {
  const { resizeImage } = dependencies.imageResizer;
  let resumeResizing;
  const resumed = new Promise((resolve) => (resumeResizing = resolve));
  dependencies.imageResizer.resizeImage = (...args) => resumed.then(() => resizeImage(...args));

  await pressButton('Import 2 files');
  await pressButton(buttonName);
  await runInteraction(resumeResizing);

  expect(await screen.findByText(/1 file is left/)).toBeOnTheScreen();
  expect((await readProductMedia(dependencies, productId)).images).toEqual(['OL.jpg']);
});

test('says that a full disk stopped the import', async () => {
  dependencies.fileStorage.isDiskFull = true;
  await pressButton('Import 2 files');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});
