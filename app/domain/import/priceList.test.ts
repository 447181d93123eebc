import fc from 'fast-check';
import Papa from 'papaparse';
import { buildPriceList, buildWorkbook } from '../../../test/builders/importFiles';
import { completeNewProduct, listProductRows, previewPriceList } from './priceList';
import { createSource, decodeSample, ENCODINGS } from './source';
import { createTask } from './task';

async function previewFile(content, choices = {}) {
  return previewPriceList({ source: createSource(Buffer.from(content)), choices, storedProducts: [] }, createTask());
}

async function readProducts(content, choices) {
  const { plan } = await previewFile(content, choices);
  return listProductRows(plan).map((row) => completeNewProduct(row.values, 22));
}

async function readField(field, content, choices) {
  return (await readProducts(content, choices)).map((product) => product[field]);
}

async function readSkippedRows(content, choices) {
  const { plan } = await previewFile(content, choices);
  return plan.rows.filter((row) => row.status === 'skipped').map((row) => [row.rowNumber, row.reason]);
}

const CLEAN_FILE = 'code;name;price\nA1;Tiramisù;1,50\nA2;Olio;2,30\n';
const CLEAN_PRODUCTS = [
  { code: 'A1', name: 'Tiramisù', category: null, unitPriceCents: 150, unit: '', vatPercent: 22, packSize: null },
  { code: 'A2', name: 'Olio', category: null, unitPriceCents: 230, unit: '', vatPercent: 22, packSize: null },
];

describe('file layout', () => {
  test('does not take decimal commas for separators', async () => {
    expect(await readField('unitPriceCents', 'code;price\nA1;1,50\nA2;2,30\n')).toEqual([150, 230]);
  });

  test.each([
    ['nothing unusual', CLEAN_FILE],
    ['tabs', CLEAN_FILE.replaceAll(';', '\t')],
    ['vertical bars', CLEAN_FILE.replaceAll(';', '|')],
    ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_FILE.replaceAll('\n', '\r')],
    ['mixed line endings', CLEAN_FILE.replace('\n', '\r\n')],
    ['a trailing separator on each row', CLEAN_FILE.replaceAll('\n', ';\n')],
    ['a trailing separator on the data rows only', CLEAN_FILE.replaceAll('0\n', '0;\n')],
    ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n;;\n')],
    ['a sep= line', `sep=;\n${CLEAN_FILE}`],
    ['a UTF-8 byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['UTF-16LE and a byte order mark', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le')],
    ['UTF-16BE and a byte order mark', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le').swap16()],
    ['title rows', `Price list, January, 2027\nValid until June;;\n\n${CLEAN_FILE}`],
    ['padded headers in another case and order', 'Price;EAN; CODE ;NAME\n1,50;800;A1;Tiramisù\n2,30;801;A2;Olio'],
  ])('reads a file with %s', async (_description, content) => {
    expect(await readProducts(content)).toEqual(CLEAN_PRODUCTS);
  });

  test('counts title rows and empty rows in row numbers', async () => {
    expect(await readSkippedRows('Price list 2027\n\ncode;price\nA1;1\n\nA2;free')).toEqual([[6, 'invalidPrice']]);
  });

  test('keeps the first row of a file without a header', async () => {
    expect(await readField('code', 'A1;1,50\nA2;2,30', { mapping: { code: 0, price: 1 } })).toEqual(['A1', 'A2']);
  });

  test('uses the chosen header row', async () => {
    const choices = { headerRowNumber: 2, mapping: { code: 0, price: 1 } };
    expect(await readField('code', 'ACME;Milano;Italia\nArt;Euro\nA1;1,50', choices)).toEqual(['A1']);
  });
});

describe('encodings', () => {
  const bytes = Buffer.from('code;name;price\nA1;Tiramis\xF9;1\nA2;d\x92olio;2', 'latin1');

  test('asks for the encoding of a file that is not UTF-8', async () => {
    expect(await previewFile(bytes)).toEqual({ step: 'encoding' });
  });

  test('decodes Windows-1252 with the first encoding offered', async () => {
    expect(await readField('name', bytes, { encoding: ENCODINGS[0] })).toEqual(['Tiramisù', 'd’olio']);
  });

  test('samples the first cell that depends on the encoding', () => {
    expect(decodeSample(bytes, 'windows-1252')).toBe('Tiramisù');
  });
});

describe('columns', () => {
  test.each([
    ['SKU', 'code'],
    ['Item no.', 'code'],
    ['Codice', 'code'],
    ['Artikelnummer', 'code'],
    ['Descrizione', 'name'],
    ['Prezzo', 'price'],
    ['Preis', 'price'],
    ['Price (EUR)', 'price'],
    ['U.M.', 'unit'],
    ['IVA', 'vat'],
    ['MwSt', 'vat'],
    ['VAT %', 'vat'],
    ['Pack size', 'packSize'],
  ])('matches the header %s to %s', async (header, field) => {
    expect((await previewFile(`Colour;${header}\nred;1`)).table.mapping).toEqual({ [field]: 1 });
  });

  test('asks for the required columns when the headers are unknown', async () => {
    expect(await previewFile('Art;Euro\nA1;1,50')).toMatchObject({
      step: 'columns',
      unmappedFields: ['code', 'price'],
    });
  });

  test.each(['Sale price;Regular price', 'List price;Dealer price', 'Price;Price'])(
    'asks which of %s is the price',
    async (headers) => {
      expect(await previewFile(`code;${headers}\nA1;1;2`)).toMatchObject({
        step: 'columns',
        unmappedFields: ['price'],
      });
    }
  );

  test('prefers a plain price header to a qualified one', async () => {
    expect(await readField('unitPriceCents', 'code;Sale price;Price\nA1;1;2')).toEqual([200]);
  });
});

describe('codes and names', () => {
  test('keeps codes as text', async () => {
    expect(await readField('code', 'code;price\n0017;1\n17;1\n1E5;1')).toEqual(['0017', '17', '1E5']);
  });

  test('unwraps a code written as an Excel text formula', async () => {
    expect(await readField('code', 'code;price\n="0017";1')).toEqual(['0017']);
  });

  test('skips a row without a code', async () => {
    expect(await readSkippedRows('code;price\n ;1')).toEqual([[2, 'missingCode']]);
  });

  test('skips a total row', async () => {
    expect(await readSkippedRows('code;name;price\nA1;Oil;1\nTotale;;1')).toEqual([[3, 'totalRow']]);
  });

  test('names a new product without a name by its code', async () => {
    expect(await readField('name', 'code;name;price\nA1;;1')).toEqual(['A1']);
  });

  test('imports the last row of a repeated code', async () => {
    expect(await readField('unitPriceCents', 'code;price\nA1;1\na1;2')).toEqual([200]);
  });

  test('reports the earlier row of a repeated code', async () => {
    expect(await readSkippedRows('code;price\nA1;1\na1;2')).toEqual([[2, 'repeatedCode']]);
  });
});

describe('prices', () => {
  test.each([
    ['5323,54', 532354],
    [' 110.7 €', 11070],
    ['€ 1.234,50', 123450],
    ['1,234.50', 123450],
    ['1 234,50', 123450],
    ['1\u202f234,50\u00a0€', 123450],
    ["CHF 1'234.50", 123450],
    ['1.234.567', 123456700],
    ['12.9000', 1290],
    ['12,-', 1200],
    ['0', 0],
  ])('reads %s as %i cents', async (text, expectedCents) => {
    expect(await readField('unitPriceCents', `code;price\nA1;${text}`)).toEqual([expectedCents]);
  });

  test.each([
    ['2,50', 180],
    ['2.50', 180000],
  ])('in a column with %s, reads 1,800 as %i cents', async (text, expectedCents) => {
    expect(await readField('unitPriceCents', `code;price\nA1;1,800\nA2;${text}`)).toEqual([expectedCents, 250]);
  });

  test.each([
    ['no evidence', 'A2;3'],
    ['conflicting evidence', 'A2;2,50\nA3;2.50'],
  ])('asks about 1,800 in a column with %s', async (_description, lines) => {
    expect(await previewFile(`code;price\nA1;1,800\n${lines}`)).toMatchObject({
      step: 'decimalSeparator',
      ambiguousRow: { rowNumber: 2, value: '1,800' },
    });
  });

  test('reads 1,800 with the chosen decimal separator', async () => {
    expect(await readField('unitPriceCents', 'code;price\nA1;1,800', { decimalSeparator: ',' })).toEqual([180]);
  });

  test.each([
    ['0.195', 'fractionalCents'],
    ['', 'missingPrice'],
    ['on request', 'invalidPrice'],
    ['-3', 'invalidPrice'],
    ['12abc', 'invalidPrice'],
    ['1,23,45', 'invalidPrice'],
    ['1000000000', 'invalidPrice'],
  ])('skips the price "%s" as %s', async (text, reason) => {
    expect(await readSkippedRows(`code;price\nA1;${text}`)).toEqual([[2, reason]]);
  });

  test('rounds half up on request', async () => {
    const content = 'code;price\nA1;0.195\nA2;1.005\nA3;0.1949';
    expect(await readField('unitPriceCents', content, { roundsPrices: true })).toEqual([20, 101, 19]);
  });
});

describe('VAT and pack size', () => {
  test.each([
    ['22', 22],
    ['22%', 22],
    ['5,5', 5.5],
    ['0', 0],
    ['0,9 %', 0.9],
    ['', 22],
  ])('reads the VAT "%s" as %d', async (text, expectedPercent) => {
    expect(await readField('vatPercent', `code;price;vat\nA1;1;${text}`)).toEqual([expectedPercent]);
  });

  test.each(['R17', 'N4', '0.22', '100'])('skips the VAT %s', async (text) => {
    expect(await readSkippedRows(`code;price;vat\nA1;1;${text}`)).toEqual([[2, 'vatCode']]);
  });

  test('uses the rates assigned to VAT codes', async () => {
    const vatPercentsByCode = new Map(Object.entries({ R17: 10, N4: 0 }));
    expect(await readField('vatPercent', 'code;price;vat\nA1;1;R17\nA2;1;N4', { vatPercentsByCode })).toEqual([10, 0]);
  });

  test.each([
    ['6', 6],
    ['2,5', 2.5],
    ['1.000', 1000],
    ['0', null],
  ])('beside a price with a decimal comma, reads the pack size %s as %s', async (text, expectedPackSize) => {
    expect(await readField('packSize', `code;price;pack size\nA1;1,50;${text}`)).toEqual([expectedPackSize]);
  });

  test('skips a pack size that is not a number', async () => {
    expect(await readSkippedRows('code;price;pack size\nA1;1;6x75cl')).toEqual([[2, 'invalidPackSize']]);
  });
});

describe('quotation marks and field counts', () => {
  test('keeps an inch mark', async () => {
    expect(await readField('name', 'code;name;price\nA1;Monitor 24" black;99,00')).toEqual(['Monitor 24" black']);
  });

  test('reads a name that starts with a quoted word, and the rows after it', async () => {
    const content = 'code;name;price\nA1;"Linda" potatoes;2,95\nA2;"Oil; extra";3\nA3;Salt;1';
    expect(await readField('name', content)).toEqual(['"Linda" potatoes', 'Oil; extra', 'Salt']);
  });

  describe.each([
    ['is never closed', 'A3;Monitor;99'],
    ['a later inch mark closes', 'A3;Monitor 24";99'],
  ])('a quotation mark that %s', (_description, lastLine) => {
    const content = `code;name;price\nA1;"Linda potatoes;2,95\nA2;Oil;3\n${lastLine}`;

    test('is reported on its row', async () => {
      expect(await readSkippedRows(content)).toEqual([[2, 'unclosedQuote']]);
    });

    test('does not consume later rows', async () => {
      expect(await readField('code', content)).toEqual(['A2', 'A3']);
    });
  });

  test('does not consume a section heading and the rows around it', async () => {
    const content = 'code;name;price\nA1;"Linda;2,95\nA2;Oil;3\nSCREENS\nA3;Monitor 24";99';
    expect(await readField('code', content)).toEqual(['A2', 'A3']);
  });

  test('reads a quoted cell that follows a space', async () => {
    expect(await readField('name', 'code, name, price\nA1, "Oil, ""extra"", 1 l", 3')).toEqual(['Oil, "extra", 1 l']);
  });

  test('joins the lines of a multi-line name', async () => {
    expect(await readField('name', 'code,name,price\nA1,"Oil, new\nharvest, 1 l",3')).toEqual([
      'Oil, new harvest, 1 l',
    ]);
  });

  test('reads a multi-line cell that spans two batches', async () => {
    const content = `${buildPriceList(998)}\nX1;"Oil\nnew";3\nX2;Salt;1`;
    expect((await readField('name', content)).slice(-2)).toEqual(['Oil new', 'Salt']);
  });

  test.each(['code,name,price\nA1,Oil,12,50', 'code,name,price,\nA1,Oil,12,50,', 'code,name,price,vat\nA1,Oil,12,50,'])(
    'reports the unquoted decimal comma of %j as too many fields',
    async (content) => {
      expect(await readSkippedRows(content)).toEqual([[2, 'tooManyFields']]);
    }
  );
});

describe('workbooks', () => {
  const header = ['code', 'price', 'vat'];

  test.each(['xlsx', 'biff8', 'ods'])('reads the %s format', async (bookType) => {
    const workbook = buildWorkbook({ List: [header, ['A1', 1.5, 4]] }, { bookType });
    expect(await readProducts(workbook)).toMatchObject([{ code: 'A1', unitPriceCents: 150, vatPercent: 4 }]);
  });

  test('reads codes and percentages as displayed, and prices without binary error', async () => {
    const row = [{ t: 'n', v: 17, z: '0000' }, 12.899999999999999, { t: 'n', v: 0.22, z: '0%' }];
    expect(await readProducts(buildWorkbook({ List: [header, row] }))).toMatchObject([
      { code: '0017', unitPriceCents: 1290, vatPercent: 22 },
    ]);
  });

  test('reads the stored price, not the rounded one that is displayed', async () => {
    const workbook = buildWorkbook({ List: [header, ['A1', { t: 'n', v: 1234.5, z: '#,##0' }]] });
    expect(await readField('unitPriceCents', workbook)).toEqual([123450]);
  });

  test('keeps every digit of a numeric barcode', async () => {
    expect(await readField('code', buildWorkbook({ List: [header, [8001234567890, 1]] }))).toEqual(['8001234567890']);
  });

  test('skips a price that the spreadsheet converted to a date', async () => {
    const workbook = buildWorkbook({ List: [header, [], ['A1', { t: 'n', v: 46143, z: 'd-mmm' }]] });
    expect(await readSkippedRows(workbook)).toEqual([[3, 'invalidPrice']]);
  });

  const worksheets = { Oil: [header, ['A1', 1]], Wine: [header, ['B1', 2]] };

  test('asks which of several sheets to read', async () => {
    expect(await previewFile(buildWorkbook(worksheets))).toEqual({ step: 'worksheet' });
  });

  test('reads the chosen sheet', async () => {
    expect(await readField('code', buildWorkbook(worksheets), { worksheetName: 'Wine' })).toEqual(['B1']);
  });

  test('ignores hidden and empty sheets', async () => {
    const workbook = buildWorkbook({ Blank: [], ...worksheets }, { hiddenSheetNames: ['Oil'] });
    expect(await readField('code', workbook)).toEqual(['B1']);
  });
});

describe('refused files', () => {
  test.each([
    ['a PDF', '%PDF-1.7\n', 'importFileIsPdf'],
    ['a PNG', Buffer.from('89504e470d0a1a0a', 'hex'), 'importFileIsImage'],
    ['a JPEG', Buffer.from('ffd8ffe000104a46', 'hex'), 'importFileIsImage'],
    ['other binary content', 'ID3\x04\0\0', 'importFileUnsupported'],
    ['a damaged workbook', 'PK\x03\x04 truncated', 'importWorkbookUnreadable'],
    ['an empty file', '', 'importFileEmpty'],
    ['only empty rows', ';;\n\n', 'importFileEmpty'],
    ['only a header', 'code;price\n', 'importOnlyHeader'],
  ])('refuses %s', async (_description, content, code) => {
    await expect(previewFile(content)).rejects.toMatchObject({ code });
  });

  test('refuses 200,001 rows', async () => {
    await expect(previewFile(buildPriceList(200_001))).rejects.toMatchObject({ code: 'importTooManyRows' });
  });

  test('accepts 200,000 rows', async () => {
    expect((await previewFile(buildPriceList(200_000))).plan.rows.length).toBe(200_000);
  });
});

test('a catalog written with any separator and decimal style imports unchanged', async () => {
  const word = fc.string({ unit: fc.constantFrom(...'abcXYZ019èß’;,|"\'%.-'), minLength: 1, maxLength: 8 });
  const text = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
  const product = fc.record({
    code: word,
    name: text,
    category: fc.option(text),
    unitPriceCents: fc.nat(99_999_999_999),
    unit: fc.constantFrom('', 'kg', 'box'),
    vatPercent: fc.constantFrom(0, 4, 5.5, 22),
    packSize: fc.constantFrom(null, 2.5, 6, 1000),
  });
  const style = fc.record({
    delimiter: fc.constantFrom(';', ',', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
    separators: fc.constantFrom(['.', ''], ['.', ','], ['.', "'"], [',', ''], [',', '.'], [',', ' ']),
    currency: fc.constantFrom('', ' €'),
  });

  function writeCatalog(products, { separators: [decimal, group], currency, ...csvOptions }) {
    const formatNumber = (value) => String(value ?? '').replace('.', decimal);
    const formatPrice = (cents) => {
      const [units, fraction] = (cents / 100).toFixed(2).split('.');
      return units.replace(/\B(?=(\d{3})+$)/g, group) + decimal + fraction + currency;
    };
    const rows = products.map(({ unitPriceCents, vatPercent, packSize, ...texts }) => ({
      ...texts,
      price: formatPrice(unitPriceCents),
      vat: formatNumber(vatPercent),
      'pack size': formatNumber(packSize),
    }));
    return Papa.unparse(rows, csvOptions);
  }

  const catalog = fc.uniqueArray(product, { minLength: 1, selector: ({ code }) => code.toLowerCase() });
  await fc.assert(
    fc.asyncProperty(catalog, style, async (products, fileStyle) => {
      expect(await readProducts(writeCatalog(products, fileStyle))).toEqual(products);
    }),
    { seed: 20270110, numRuns: 300 }
  );
});
