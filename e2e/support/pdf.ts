import { readFile } from 'node:fs/promises';

/** Returns the size in points, the text and the image sizes of each page. */
export async function readPdfPages(path) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(await readFile(path)) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const { fnArray, argsArray } = await page.getOperatorList();
    pages.push({
      size: page.view.slice(2).map(Math.round),
      text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
      imageSizes: argsArray
        .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
        .map(([, width, height]) => [width, height]),
    });
  }
  return pages;
}
