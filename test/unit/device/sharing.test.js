import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { createSharing } from '../../../src/device/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, writeFile: jest.fn(), unlink: jest.fn(async () => {}) },
}));

const { fs } = ReactNativeBlobUtil;
const FILE = { fileName: 'Visit 1/8 #2.pdf', mimeType: 'application/pdf', base64: 'JVBERg==' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 1000 });
});

test('shares a private file under a URL-safe name, and accepts a cancel', async () => {
  await createSharing().shareFile(FILE);
  const path = '/cache/shared/1000/Visit-1-8-2.pdf';
  expect(fs.writeFile).toHaveBeenCalledWith(path, FILE.base64, 'base64');
  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${path}`,
    type: FILE.mimeType,
    failOnCancel: false,
  });
});

test('on iOS, deletes the file when the share sheet closes', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await createSharing().shareFile(FILE);
  jest.advanceTimersByTime(0);
  expect(fs.unlink).toHaveBeenCalledWith('/cache/shared/1000');
});

test('on Android, deletes the file after the receiving app has had five minutes', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createSharing().shareFile(FILE);
  expect(fs.unlink).not.toHaveBeenCalledWith('/cache/shared/1000');
  jest.advanceTimersByTime(300_000);
  expect(fs.unlink).toHaveBeenCalledWith('/cache/shared/1000');
});

test('deletes leftover files at launch', () => {
  createSharing();
  expect(fs.unlink).toHaveBeenCalledWith('/cache/shared');
});
