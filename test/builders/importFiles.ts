import * as sheetJs from '@e965/xlsx';

/** `rowsBySheetName` holds values, or SheetJS cells such as `{ t: 'n', v: 17, z: '0000' }`. */
export function buildWorkbook(rowsBySheetName, { bookType = 'xlsx', hiddenSheetNames = [] } = {}) {
  const workbook = sheetJs.utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    sheetJs.utils.book_append_sheet(workbook, sheetJs.utils.aoa_to_sheet(rows), name);
  }
  for (const name of hiddenSheetNames) sheetJs.utils.book_set_sheet_visibility(workbook, name, 1);
  return Buffer.from(sheetJs.write(workbook, { type: 'array', bookType }));
}

export function buildPriceList(rowCount, price = '1,50') {
  const lines = Array.from({ length: rowCount }, (_, index) => `P${index};Product ${index};${price}`);
  return ['code;name;price', ...lines].join('\n');
}
