const MAX_BASE_NAME_LENGTH = 60;

/** Builds a readable file name from user text, without the characters that file systems and URIs reserve. */
export function buildFileName(baseName: string, extension: string): string {
  const safeBaseName = baseName.replace(/[\p{Cc}\s/\\:*?"<>|%#]+/gu, ' ').replace(/^[. ]+/, '');
  return `${Array.from(safeBaseName).slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'file'}.${extension}`;
}
