import { Platform } from 'react-native';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import type { DocumentSharer } from '@/platform/documents';
import { convertPathToUri } from '../fileUri';

export const documentSharer: DocumentSharer = {
  async shareFiles({ filePaths, mimeType, subject, recipientEmail }) {
    const uris = filePaths.map(convertPathToUri);
    const { success } = await Share.open({
      // On Android `urls` sends ACTION_SEND_MULTIPLE, which omits the apps that accept only one file.
      ...(uris.length === 1 ? { url: uris[0] } : { urls: uris }),
      type: mimeType,
      subject,
      email: recipientEmail,
      failOnCancel: false,
    });
    // On Android `success` is the target app's activity result, which is often false after a real send.
    if (Platform.OS === 'android') return 'unknown';
    return success ? 'completed' : 'dismissed';
  },
  async printPdf(path) {
    await RNPrint.print({ filePath: path });
  },
};
