import { getBOMEncoding, isomorphicDecode, TextDecoder as BytesDecoder } from '@exodus/bytes/encoding-lite.js';
import { AppError } from '../errors';
import type { Worksheet } from './workbook';

export type ImportSource = { format: 'csv'; bytes: Uint8Array } | { format: 'workbook'; worksheets: Worksheet[] };

/** Offered, in this order, for a file that is not UTF-8. */
export const ENCODINGS = [
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1257',
] as const;

/** `detectFormat` needs only this many leading bytes. */
export const SIGNATURE_BYTE_COUNT = 512;

const MAX_MEGABYTES = { csv: 25, workbook: 8 };
const SAMPLE_BYTE_COUNT = 40;

const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0'];
const IMAGE_SIGNATURES = ['\x89PNG', '\xFF\xD8\xFF', 'GIF8', 'RIFF', '\0\0\0'];
const MARKUP_PATTERN = /^\s*<(\?xml|!doctype|html|table)/i;

/** Judges a file by its content. Throws when it is not a table, or exceeds the size limit of its format. */
export function detectFormat(leadingBytes: Uint8Array, sizeBytes: number): ImportSource['format'] {
  const signature = isomorphicDecode(leadingBytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const hasPrefix = (prefix: string) => signature.startsWith(prefix);
  if (hasPrefix('%PDF-')) throw new AppError('importFileIsPdf', 'The file has a PDF signature');
  if (IMAGE_SIGNATURES.some(hasPrefix)) throw new AppError('importFileIsImage', 'The file has an image signature');

  const format = WORKBOOK_SIGNATURES.some(hasPrefix) ? 'workbook' : 'csv';
  const isBinary = signature.includes('\0') && !getBOMEncoding(leadingBytes);
  if (format === 'csv' && (isBinary || MARKUP_PATTERN.test(signature))) {
    throw new AppError('importFileUnsupported', 'The file is neither delimited text nor a workbook');
  }
  const limit = MAX_MEGABYTES[format];
  if (sizeBytes > limit * 2 ** 20) {
    const code = format === 'csv' ? 'importCsvTooLarge' : 'importWorkbookTooLarge';
    throw new AppError(code, `sizeBytes=${sizeBytes} exceeds ${limit} MB for format=${format}`, { limit });
  }
  return format;
}

export function createSource(bytes: Uint8Array): ImportSource {
  const format = detectFormat(bytes, bytes.length);
  if (format === 'csv') return { format, bytes };
  // Required here, so that the workbook library is not evaluated at start-up.
  const { readWorksheets }: typeof import('./workbook') = require('./workbook');
  return { format, worksheets: readWorksheets(bytes) };
}

/** A byte order mark overrides `encoding`. Returns null when `bytes` are not valid in the encoding. */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string | null {
  const decoder = new BytesDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    return null;
  }
}

/** Returns the cell with the first non-ASCII byte as `encoding` reads it, so that the user can compare encodings. */
export function decodeSample(bytes: Uint8Array, encoding: string): string {
  const byteIndex = bytes.findIndex((byte) => byte > 0x7f);
  const decodeRange = (startIndex: number, endIndex: number) =>
    new BytesDecoder(encoding).decode(bytes.subarray(Math.max(0, startIndex), endIndex)).split(/[;,|"\t\r\n]/);
  const leadingText = decodeRange(byteIndex - SAMPLE_BYTE_COUNT, byteIndex).at(-1);
  return `${leadingText}${decodeRange(byteIndex, byteIndex + SAMPLE_BYTE_COUNT)[0]}`.trim();
}
