import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import type { FileSaver } from '@/platform/storage';
import { convertPathToUri } from '../fileUri';

export const fileSaver: FileSaver = {
  async saveFile(path, mimeType) {
    try {
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      // Without `copy`, iOS moves the source file.
      const [result] = await saveDocuments({ sourceUris: [convertPathToUri(path)], fileName, mimeType, copy: true });
      if (result.error) throw new Error(`saveDocuments failed for fileName=${fileName}: ${result.error}`);
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return false;
      throw error;
    }
  },
};
