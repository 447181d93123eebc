import { zipSync } from 'fflate';

/** Returns a file for `chooseFiles`: an archive of `files`, each stored under its `name`. */
export function createZipFile(name, files) {
  const entries = Object.fromEntries(files.map((file) => [file.name, file.buffer]));
  return { name, mimeType: 'application/zip', buffer: Buffer.from(zipSync(entries)) };
}

export async function openMediaImport(app) {
  await app.pressButton('Import');
  await app.pressButton('Photos and sheets');
}

/** Opens the demo product that has five images and a sheet. */
export async function openDemoProduct(app) {
  await app.open({ isDemo: true });
  await app.openTab('Catalog');
  await app.pressButton(/Extra virgin olive oil 750 ml/);
  await app.getText('1 / 5').waitFor();
}

/** Returns the pixel size of the image inside `locator`, once it has loaded. */
export function readImageSize(locator) {
  return locator.locator('img').evaluate(async (image) => {
    await image.decode();
    return [image.naturalWidth, image.naturalHeight];
  });
}
