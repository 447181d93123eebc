import type { PickedDocument, ShareOutcome, ShareRequest } from '@/platform/documents';
import type { FakeFileStorage } from '../storage/fileStorage';
import { PdfDocumentView, SignaturePadView } from './views';

export function createDocumentFakes(fileStorage: FakeFileStorage) {
  const documentPicker = {
    /** What the user picks next; empty means that the user cancels. */
    nextSelection: [] as PickedDocument[],
    pickDocuments: async (): Promise<PickedDocument[]> => documentPicker.nextSelection.splice(0),
  };
  const pdfGenerator = {
    /** The file holds the HTML, so that tests can read what the PDF shows. */
    generatePdf: async (html: string) => fileStorage.addTemporaryFile(`%PDF-${html}`, 'pdf'),
  };
  const documentSharer = {
    outcome: 'completed' as ShareOutcome,
    requests: [] as ShareRequest[],
    printedPaths: [] as string[],
    async shareFiles(request: ShareRequest): Promise<ShareOutcome> {
      documentSharer.requests.push(request);
      return documentSharer.outcome;
    },
    async printPdf(path: string): Promise<void> {
      documentSharer.printedPaths.push(path);
    },
  };
  const systemAppearance = {
    appearance: 'system',
    setAppearance(appearance: string): void {
      systemAppearance.appearance = appearance;
    },
  };
  return { systemAppearance, documentPicker, pdfGenerator, documentSharer, SignaturePadView, PdfDocumentView };
}
