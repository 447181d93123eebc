import { saveDocuments } from '@react-native-documents/picker';
import { fileSaver } from './fileSaver';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  saveDocuments: jest.fn(),
}));

const saveFile = () => fileSaver.saveFile('/cache/my backup.zip', 'application/zip');

test('saves a copy under the name of the file', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  expect(await saveFile()).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: ['file:///cache/my%20backup.zip'],
    fileName: 'my backup.zip',
    mimeType: 'application/zip',
    copy: true,
  });
});

test('resolves with false when the dialog is cancelled', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await saveFile()).toBe(false);
});

test('rejects when the result reports a failed write', async () => {
  saveDocuments.mockResolvedValue([{ error: 'ENOSPC' }]);

  await expect(saveFile()).rejects.toThrow('ENOSPC');
});
