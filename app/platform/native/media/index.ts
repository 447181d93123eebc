import type { MediaAdapters } from '@/platform/media';
import { imageResizer } from './imageResizer';
import { mediaPicker } from './mediaPicker';

export function createMediaAdapters(): MediaAdapters {
  return { mediaPicker, imageResizer };
}
