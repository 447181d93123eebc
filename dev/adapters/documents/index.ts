import type { DocumentAdapters } from '@/platform/documents';
import { simulator } from '../../simulator';
import { chooseFiles, downloadBlob } from '../browserFiles';
import type { BrowserFileStorage } from '../storage/fileStorage';
import { PdfDocumentView } from './PdfDocumentView';
import { SignaturePadView } from './SignaturePadView';

export function createDocumentAdapters(fileStorage: BrowserFileStorage): DocumentAdapters {
  return {
    SignaturePadView,
    PdfDocumentView,
    systemAppearance: {
      setAppearance(appearance) {
        document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
      },
    },
    documentPicker: {
      async pickDocuments({ allowsMultiple = false } = {}) {
        const files = await chooseFiles({ multiple: allowsMultiple });
        return Promise.all(
          files.map(async (file) => ({ name: file.name, path: await fileStorage.writeTemporaryBlob(file, 'tmp') }))
        );
      },
    },
    pdfGenerator: {
      async generatePdf(html) {
        const response = await fetch('/pdf', { method: 'POST', body: html });
        if (!response.ok) throw new Error(`POST /pdf failed with status=${response.status}: ${await response.text()}`);
        return fileStorage.writeTemporaryBlob(await response.blob(), 'pdf');
      },
    },
    documentSharer: {
      async shareFiles({ filePaths }) {
        for (const path of filePaths)
          downloadBlob(await fileStorage.readBlob(path), path.slice(path.lastIndexOf('/') + 1));
        return simulator.shareOutcome;
      },
      async printPdf(path) {
        window.open(URL.createObjectURL(await fileStorage.readBlob(path)));
      },
    },
  };
}
