import type { SerializedAppError } from './errors';

export interface SourceFile {
  /** The absolute path of the temporary copy. */
  path: string;
  /** The picked file's name, or the file's path in its archive. */
  relativePath: string;
  sizeBytes: number;
}

export interface MatchedFile extends SourceFile {
  action: 'addImage' | 'addSheet' | 'replaceSheet';
  productId: string;
  productName: string;
}

export type TechSheetFault = 'techSheetNotPdf' | 'techSheetTooLarge';

export interface SkippedFile extends SourceFile {
  reason:
    | TechSheetFault
    | 'unknownCode'
    | 'ambiguousCode'
    | 'archivedProduct'
    | 'unsupportedType'
    | 'extraSheet'
    | 'duplicate'
    | 'imageUnreadable';
}

export interface MediaImportPlan {
  /** The names of the files that the user picked. */
  documentNames: string[];
  /** In the order of import. */
  matchedFiles: MatchedFile[];
  skippedFiles: SkippedFile[];
  /** Running or discarding the plan deletes these files and directories. */
  temporaryPaths: string[];
}

export interface MediaImportResult {
  importedFiles: MatchedFile[];
  skippedFiles: SkippedFile[];
  /** Above zero after a cancellation or an `error`. */
  remainingCount: number;
  error: SerializedAppError | null;
}
