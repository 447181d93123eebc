import { useAdapters } from '@/context/AdaptersContext';
import { resolveMediaPath } from '@/services/mediaFiles';

export function useMediaUri(mediaPath: string | null | undefined): string | null {
  const { fileStorage } = useAdapters();
  return mediaPath ? fileStorage.getUri(resolveMediaPath(fileStorage, mediaPath)) : null;
}
