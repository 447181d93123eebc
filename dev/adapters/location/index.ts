import type { LocationAdapters } from '@/platform/location';
import { simulator } from '../../simulator';

export function createLocationAdapters(): LocationAdapters {
  return {
    urlOpener: {
      async openUrl(url) {
        simulator.openedUrls.push(url);
        console.info(`A phone would open ${url}`);
      },
    },
  };
}
