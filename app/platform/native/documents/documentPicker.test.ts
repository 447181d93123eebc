import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { allFiles: '*/*' },
}));

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: '../Listino.csv' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///app%20cache/copy' }]);
});

test('returns the decoded path of the local copy with the original name', async () => {
  expect(await documentPicker.pickDocuments()).toEqual([{ path: '/app cache/copy', name: '../Listino.csv' }]);
});

test('names the local copy with a UUID, not with the name from the provider', async () => {
  await documentPicker.pickDocuments();
  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: 'content://documents/1', fileName: expect.stringMatching(/^[\da-f-]{36}$/) }],
    destination: 'cachesDirectory',
  });
});

test('offers every file type', async () => {
  await documentPicker.pickDocuments({ allowsMultiple: true });
  expect(pick).toHaveBeenCalledWith({ type: ['*/*'], allowMultiSelection: true });
});

test('resolves with no documents on cancellation', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pickDocuments()).toEqual([]);
});

test('rejects when keepLocalCopy resolves with an error status', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left on device' }]);
  await expect(documentPicker.pickDocuments()).rejects.toThrow('No space left on device');
});
