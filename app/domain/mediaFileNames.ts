import { buildCodeKey } from './product';

export interface MatchableProduct {
  id: string;
  code: string;
  name: string;
  techSheetPath: string | null;
  isArchived: 0 | 1;
}

export interface FileNameMatch {
  /** Empty when no code fits the name; more than one when the name is ambiguous. */
  products: MatchableProduct[];
  /** The number after the code, or 0 when there is none. */
  sequenceNumber: number;
}

const IMAGE_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp', 'heic', 'heif', 'gif'];

const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|]/g;

// What takes the place of a reserved character in a file name. The macOS Finder stores a typed `/` as `:`.
const SUBSTITUTES = ['_', '-', ' ', '.', ':', ''];

// `_2`, `-2` or ` (2)`. With more digits, the file of an unknown code OL-750 would become a photo of the product OL.
const SEQUENCE_SUFFIX_PATTERN = /^(.+?)(?:[_-](\d{1,2})| ?\((\d{1,2})\))$/;

const SYSTEM_FILE_PATTERN = /(^|\/)(\.[^/]*|__MACOSX|Thumbs\.db|desktop\.ini)(\/|$)/i;

/** macOS writes file names in decomposed form (NFD), while codes are usually composed. */
function buildNameKey(text: string): string {
  return buildCodeKey(text).normalize('NFC');
}

export function getBaseName(relativePath: string): string {
  return relativePath.slice(relativePath.lastIndexOf('/') + 1);
}

/** Returns the extension in lower case, or an empty string. */
export function getExtension(fileName: string): string {
  return /\.([^./]+)$/.exec(fileName)?.[1].toLowerCase() ?? '';
}

export function isImageFileName(fileName: string): boolean {
  return IMAGE_EXTENSIONS.includes(getExtension(fileName));
}

/** Whether the file or one of its directories is metadata that an operating system adds to an archive. */
export function isSystemFile(relativePath: string): boolean {
  return SYSTEM_FILE_PATTERN.test(relativePath);
}

/** Two files of one product with the same name and size count as the same image. */
export function buildSourceKey(relativePath: string, sizeBytes: number): string {
  return `${buildNameKey(getBaseName(relativePath))}:${sizeBytes}`;
}

function indexProducts(products: MatchableProduct[], listKeys: (codeKey: string) => string[]) {
  const productsByKey = new Map<string, MatchableProduct[]>();
  for (const product of products) {
    for (const key of listKeys(buildNameKey(product.code))) {
      productsByKey.set(key, [...(productsByKey.get(key) ?? []), product]);
    }
  }
  return productsByKey;
}

function listSubstitutedKeys(codeKey: string): string[] {
  return [...new Set(SUBSTITUTES.map((substitute) => codeKey.replace(RESERVED_CHARACTER_PATTERN, substitute).trim()))];
}

/** Returns a function that matches a file's path: as a whole code first, then as a code and a sequence number. */
export function createFileNameMatcher(products: MatchableProduct[]): (relativePath: string) => FileNameMatch {
  const productsByCode = indexProducts(products, (codeKey) => [codeKey]);
  const productsBySubstitutedCode = indexProducts(
    products.filter(({ code }) => code.match(RESERVED_CHARACTER_PATTERN)),
    listSubstitutedKeys
  );

  function findProducts(pathKey: string): MatchableProduct[] | undefined {
    const nameKey = getBaseName(pathKey).trim();
    // A program that writes the code AB/12 into an archive creates the file 12 in the directory AB.
    const keyWithDirectory = pathKey.split('/').slice(-2).join('/');
    return (
      productsByCode.get(keyWithDirectory) ?? productsByCode.get(nameKey) ?? productsBySubstitutedCode.get(nameKey)
    );
  }

  return function matchFileName(relativePath) {
    const pathKey = buildNameKey(relativePath.replace(/\.[^./]+$/, ''));
    const wholeCodeProducts = findProducts(pathKey);
    const suffixMatch = SEQUENCE_SUFFIX_PATTERN.exec(pathKey);
    if (wholeCodeProducts || !suffixMatch) return { products: wholeCodeProducts ?? [], sequenceNumber: 0 };
    const [, codePathKey, plainNumber, parenthesizedNumber] = suffixMatch;
    return { products: findProducts(codePathKey) ?? [], sequenceNumber: Number(plainNumber ?? parenthesizedNumber) };
  };
}
