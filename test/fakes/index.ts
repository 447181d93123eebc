import { createDeviceFakes } from './device';
import { createDocumentFakes } from './documents';
import { createLocationFakes } from './location';
import { createMediaFakes } from './media';
import { createStorageFakes } from './storage';

/** Returns in-memory `PlatformAdapters`. Each fake also exposes its state, for a test to set and to assert on. */
export function createFakeAdapters({ documentsDirectory = '/documents' } = {}) {
  const storageFakes = createStorageFakes(documentsDirectory);
  return {
    ...storageFakes,
    ...createMediaFakes(storageFakes.fileStorage),
    ...createDocumentFakes(storageFakes.fileStorage),
    ...createDeviceFakes(),
    ...createLocationFakes(),
  };
}
