import { findIntegrityViolation } from '@/database/schemaRepository';
import { readInstallData } from '../builders/backups';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const MEDIA_PATH_PATTERN = /media\/files\/[\w.-]+/g;

export function listUuids(installData) {
  return JSON.stringify(installData).match(UUID_PATTERN) ?? [];
}

/**
 * Returns `installData` in a form that is equal for two runs of one operation: each media path is replaced by its
 * file's content, and each UUID outside `knownUuids` by a constant.
 */
export function normalizeData({ rowsByTable, filesByPath }, knownUuids) {
  const normalizeRow = (row) =>
    row
      .replace(MEDIA_PATH_PATTERN, (path) => `content:${filesByPath[path]}`)
      .replace(UUID_PATTERN, (uuid) => (knownUuids.has(uuid) ? uuid : 'new-uuid'));
  return Object.entries(rowsByTable).map(([table, rows]) => [table, rows.map(normalizeRow).sort()]);
}

function listReferencedPaths({ rowsByTable }) {
  return JSON.stringify(rowsByTable).match(MEDIA_PATH_PATTERN) ?? [];
}

export function listMissingPaths(installData) {
  return listReferencedPaths(installData).filter((path) => !(path in installData.filesByPath));
}

/** Returns a description of each way in which storage is inconsistent, or not clean, after the launch cleanup. */
export async function listStorageViolations(dependencies) {
  const installData = await readInstallData(dependencies);
  const referencedPaths = listReferencedPaths(installData);
  const unreferencedPaths = Object.keys(installData.filesByPath).filter((path) => !referencedPaths.includes(path));
  const temporaryFiles = await dependencies.fileStorage.listDirectory(dependencies.fileStorage.cacheDirectory);
  const integrityViolation = await findIntegrityViolation(dependencies.database);
  return [
    ...(integrityViolation ? [integrityViolation] : []),
    ...listMissingPaths(installData).map((path) => `missing file at path=${path}`),
    ...unreferencedPaths.map((path) => `unreferenced file at path=${path}`),
    ...temporaryFiles.map(({ path }) => `temporary file at path=${path}`),
  ];
}
