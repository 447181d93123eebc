import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { v4 as createUuid } from 'uuid';
import type { DocumentPicker, PickedDocument } from '@/platform/documents';
import { convertUriToPath } from '../fileUri';

async function copyToCache({ uri, name }: DocumentPickerResponse): Promise<PickedDocument> {
  const fileName = createUuid();
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed for name=${name}: ${copy.copyError}`);
  return { path: convertUriToPath(copy.localUri), name: name ?? fileName };
}

export const documentPicker: DocumentPicker = {
  async pickDocuments({ allowsMultiple = false } = {}) {
    try {
      const selection = await pick({ type: [types.allFiles], allowMultiSelection: allowsMultiple });
      const documents: PickedDocument[] = [];
      for (const response of selection) documents.push(await copyToCache(response));
      return documents;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
