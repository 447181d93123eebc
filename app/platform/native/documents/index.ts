import type { DocumentAdapters } from '@/platform/documents';
import { PdfDocumentView } from './PdfDocumentView';
import { SignaturePadView } from './SignaturePadView';
import { documentPicker } from './documentPicker';
import { documentSharer } from './documentSharer';
import { createPdfGenerator } from './pdfGenerator';
import { systemAppearance } from './systemAppearance';

export function createDocumentAdapters(): DocumentAdapters {
  return {
    systemAppearance,
    documentPicker,
    documentSharer,
    pdfGenerator: createPdfGenerator(),
    SignaturePadView,
    PdfDocumentView,
  };
}
