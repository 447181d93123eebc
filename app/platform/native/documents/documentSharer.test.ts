import { Platform } from 'react-native';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import { documentSharer } from './documentSharer';

jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const REQUEST = { filePaths: ['/cache/Order 1.pdf'], mimeType: 'application/pdf' };

beforeEach(() => Share.open.mockReset().mockResolvedValue({ success: true }));

test('shares one file as an encoded url', async () => {
  await documentSharer.shareFiles({ ...REQUEST, subject: 'Order 1', recipientEmail: 'orders@example.com' });
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Order%201.pdf',
    type: 'application/pdf',
    subject: 'Order 1',
    email: 'orders@example.com',
    failOnCancel: false,
  });
});

test('shares several files as urls', async () => {
  await documentSharer.shareFiles({ ...REQUEST, filePaths: ['/cache/a.pdf', '/cache/b.pdf'] });
  expect(Share.open.mock.calls[0][0].urls).toEqual(['file:///cache/a.pdf', 'file:///cache/b.pdf']);
});

test.each([
  ['ios', true, 'completed'],
  ['ios', false, 'dismissed'],
  ['android', true, 'unknown'],
  ['android', false, 'unknown'],
])('on %s, success=%s gives the outcome %s', async (platform, success, expectedOutcome) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Share.open.mockResolvedValue({ success });
  expect(await documentSharer.shareFiles(REQUEST)).toBe(expectedOutcome);
});

test('prints from a plain path', async () => {
  await documentSharer.printPdf('/documents/Order 1.pdf');
  expect(RNPrint.print).toHaveBeenCalledWith({ filePath: '/documents/Order 1.pdf' });
});
