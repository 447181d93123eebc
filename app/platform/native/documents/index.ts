import type { DocumentAdapters } from '@/platform/documents';
import { PdfDocumentView } from './PdfDocumentView';
import { SignaturePadView } from './SignaturePadView';
import { documentPicker } from './documentPicker';
import { documentSharer } from './documentSharer';
import { createPdfGenerator } from './pdfGenerator';

export function createDocumentAdapters(): DocumentAdapters {
  return { documentPicker, documentSharer, pdfGenerator: createPdfGenerator(), SignaturePadView, PdfDocumentView };
}
