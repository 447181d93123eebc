import { createFileNameMatcher, isSystemFile } from './mediaFileNames';

function matchCodes(codes, relativePath) {
  const { products, sequenceNumber } = createFileNameMatcher(codes.map((code) => ({ code })))(relativePath);
  return { codes: products.map(({ code }) => code), sequenceNumber };
}

test.each([
  ['OL-750.jpg', 'OL-750', 0],
  ['ol-750.JPG', 'OL-750', 0],
  ['OL-750 .jpg', 'OL-750', 0],
  ['2027/oils/OL-750.jpeg', 'OL-750', 0],
  ['OL-750_2.jpg', 'OL-750', 2],
  ['OL-750-10.jpg', 'OL-750', 10],
  ['OL-750 (3).jpg', 'OL-750', 3],
  ['1.5.png', '1.5', 0],
  ['CAFFÈ.jpg'.normalize('NFD'), 'CAFFÈ', 0],
  ['AB_12.jpg', 'AB/12', 0],
  ['AB-12_2.jpg', 'AB/12', 2],
  ['AB:12.jpg', 'AB/12', 0],
  ['AB12.jpg', 'AB/12', 0],
  ['photos/AB/12.jpg', 'AB/12', 0],
  ['TUBE 1_2.jpg', 'TUBE 1/2', 0],
  ['M8 20.jpg', 'M8*20', 0],
])('matches %s to the code %s with the sequence number %d', (relativePath, code, sequenceNumber) => {
  expect(matchCodes([code, 'OTHER'], relativePath)).toEqual({ codes: [code], sequenceNumber });
});

test('prefers an exact code to a code with a sequence number', () => {
  expect(matchCodes(['OL', 'OL-2'], 'OL-2.jpg').codes).toEqual(['OL-2']);
});

test('prefers an exact code to a code with a substituted character', () => {
  expect(matchCodes(['AB/12', 'AB-12'], 'AB-12.jpg').codes).toEqual(['AB-12']);
});

test('returns every code that a substituted name fits', () => {
  expect(matchCodes(['A/1', 'A*1'], 'A_1.jpg').codes).toEqual(['A/1', 'A*1']);
});

test('does not read three digits as a sequence number', () => {
  expect(matchCodes(['OL'], 'OL-750.jpg').codes).toEqual([]);
});

test('treats leading zeros as part of the code', () => {
  expect(matchCodes(['007'], '7.jpg').codes).toEqual([]);
});

test.each([
  ['__MACOSX/photos/._A.jpg', true],
  ['photos/.DS_Store', true],
  ['.thumbnails/A.jpg', true],
  ['photos/Thumbs.db', true],
  ['photos.2027/A.jpg', false],
])('isSystemFile(%s) is %s', (relativePath, expectedResult) => {
  expect(isSystemFile(relativePath)).toBe(expectedResult);
});
