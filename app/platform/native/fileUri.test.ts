import { convertPathToUri, convertUriToPath } from './fileUri';

test('percent-encodes each segment of a path', () => {
  expect(convertPathToUri('/cache/Caffè 100% #1?.pdf')).toBe('file:///cache/Caff%C3%A8%20100%25%20%231%3F.pdf');
});

test('decodes a URI once', () => {
  expect(convertUriToPath('file:///cache/a%20b%2520c.pdf')).toBe('/cache/a b%20c.pdf');
});
