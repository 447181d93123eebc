import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';
import { v4 as createUuid } from 'uuid';
import type { PdfGenerator } from '@/platform/documents';
import { rejectAfterTimeout } from '@/utils/rejectAfterTimeout';

const A4_POINTS = { width: 595, height: 842 };

// iOS never settles the promise when its web view fails to load.
const TIMEOUT_MS = 60_000;

export function createPdfGenerator(): PdfGenerator {
  // The library supports one conversion at a time.
  const mutex = new Mutex();
  return {
    generatePdf: (html) =>
      mutex.runExclusive(async () => {
        const conversion = generatePDF({ html, fileName: createUuid(), ...A4_POINTS, padding: 0, bgColor: '#FFFFFF' });
        const { filePath } = await rejectAfterTimeout(conversion, TIMEOUT_MS);
        return filePath;
      }),
  };
}
