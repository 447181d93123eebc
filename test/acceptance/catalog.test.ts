import { fireEvent, screen, within } from '@testing-library/react-native';
import { insertProduct } from '../builders/products';
import { insertSupplier } from '../builders/suppliers';
import { createTestDependencies } from '../createTestDependencies';
import { openTab, pressButton, renderApp, runInteraction, waitUntilHidden } from '../renderApp';

const PAGE_SIZE = { width: 400, height: 360 };

/** The test renderer has no layout engine, so the test reports the sizes. */
async function layOutGallery(pageCount) {
  const layoutEvent = { nativeEvent: { layout: PAGE_SIZE } };
  fireEvent(await screen.findByTestId('image-pager'), 'layout', layoutEvent);
  fireEvent(screen.getByTestId('image-pages'), 'layout', layoutEvent);
  fireEvent(screen.getByTestId('image-pages'), 'contentSizeChange', PAGE_SIZE.width * pageCount, PAGE_SIZE.height);
}

function swipeToPage(index, pageCount) {
  const nativeEvent = {
    contentOffset: { x: PAGE_SIZE.width * index, y: 0 },
    contentSize: { ...PAGE_SIZE, width: PAGE_SIZE.width * pageCount },
    layoutMeasurement: PAGE_SIZE,
  };
  return runInteraction(() => fireEvent.scroll(screen.getByTestId('image-pages'), { nativeEvent }));
}

test('acceptance 7: with 5 images and a sheet, the grid shows the first, the detail swipes through all, and the sheet opens', async () => {
  const dependencies = await createTestDependencies();
  const { fileStorage, mediaPicker, documentPicker } = dependencies;
  const readFile = (uri) => fileStorage.files.get(uri.replace('file://', '')).toString();
  const readImage = (element) => readFile(within(element).getByTestId('thumbnail').props.source.uri);
  const imageContents = ['first', 'second', 'third', 'fourth', 'fifth'];
  await insertProduct(dependencies, await insertSupplier(dependencies), { name: 'Olive oil' });
  await renderApp(dependencies);

  await openTab('Catalog');
  await pressButton('Show as an image grid');
  await pressButton(/Olive oil/);
  await pressButton('Edit product');
  mediaPicker.nextSelection = imageContents.map((content) => ({ path: fileStorage.addTemporaryFile(content) }));
  await pressButton(/Add photos/);
  await pressButton('Choose from library');
  documentPicker.nextSelection = [{ name: 'sheet.pdf', path: fileStorage.addTemporaryFile('%PDF-sheet') }];
  await pressButton(/Attach a technical sheet/);
  await pressButton('Save');
  await waitUntilHidden('Save');

  await layOutGallery(imageContents.length);
  for (const [index, expectedContent] of imageContents.entries()) {
    await swipeToPage(index, imageContents.length);
    expect(screen.getByText(`${index + 1} / 5`)).toBeOnTheScreen();
    expect(readImage(await screen.findByRole('button', { name: `Enlarge photo ${index + 1}` }))).toBe(expectedContent);
  }

  await pressButton(/Technical sheet/);
  expect(readFile((await screen.findByTestId('pdf-document')).props.children)).toBe('%PDF-sheet');

  await pressButton('Back');
  await pressButton('Back');
  expect(readImage(await screen.findByRole('button', { name: /Olive oil/ }))).toBe('first');
});
