import type { ComponentType, Ref } from 'react';

export interface PickedDocument {
  /** A temporary copy that the caller moves or deletes. */
  path: string;
  /** The file name that the user saw. */
  name: string;
}

export interface DocumentPicker {
  /** Offers every file type, since providers mislabel them. Resolves with an empty array when the user cancels. */
  pickDocuments(options?: { allowsMultiple?: boolean }): Promise<PickedDocument[]>;
}

export interface PdfGenerator {
  /** Renders `html` on A4 pages without margins and returns the path of a temporary file. */
  generatePdf(html: string): Promise<string>;
}

export interface ShareRequest {
  /** Files in the cache directory; the recipient sees their names. */
  filePaths: string[];
  mimeType: string;
  subject?: string;
  recipientEmail?: string;
}

/** Android cannot distinguish a completed share from a dismissed one, and reports `unknown`. */
export type ShareOutcome = 'completed' | 'dismissed' | 'unknown';

export interface DocumentSharer {
  shareFiles(request: ShareRequest): Promise<ShareOutcome>;
  printPdf(path: string): Promise<void>;
}

export interface SignaturePadHandle {
  clear(): void;
  /** Resolves with a base64 PNG cropped to the strokes, or null when the pad is blank. */
  readSignature(): Promise<string | null>;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  inkColor: string;
}

export interface PdfDocumentProps {
  uri: string;
  onError(): void;
}

export interface SystemAppearance {
  /** Sets the theme of what the system draws for the app, such as date dialogs and the keyboard. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}

export interface DocumentAdapters {
  systemAppearance: SystemAppearance;
  documentPicker: DocumentPicker;
  pdfGenerator: PdfGenerator;
  documentSharer: DocumentSharer;
  SignaturePadView: ComponentType<SignaturePadProps>;
  PdfDocumentView: ComponentType<PdfDocumentProps>;
}
