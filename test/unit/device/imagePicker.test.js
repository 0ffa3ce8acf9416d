import ReactNativeBlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from '../../../src/device/imagePicker';
import { permissions } from '../../../src/device/permissions';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: jest.fn(async () => {}) } }));
jest.mock('../../../src/device/permissions', () => ({ permissions: { request: jest.fn() } }));

const PHOTO_RESPONSE = { assets: [{ base64: 'AAECAw==', uri: 'file:///cache/photo.jpg' }] };

const pickFromLibrary = response => {
  launchImageLibrary.mockResolvedValue(response);
  return imagePicker.pickImage({ source: 'library' });
};

beforeEach(() => jest.clearAllMocks());

test('returns the photo and its size', async () => {
  expect(await pickFromLibrary(PHOTO_RESPONSE)).toEqual({ base64: 'AAECAw==', byteCount: 4 });
});

test("deletes the picker's temporary copy", async () => {
  await pickFromLibrary(PHOTO_RESPONSE);
  expect(ReactNativeBlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/photo.jpg');
});

test('returns null on cancel', async () => {
  expect(await pickFromLibrary({ didCancel: true })).toBeNull();
});

test('rejects when the picker resolves with an error code', async () => {
  await expect(pickFromLibrary({ errorCode: 'others' })).rejects.toThrow('photoUnreadable');
});

test('does not launch the camera without its permission', async () => {
  permissions.request.mockResolvedValue('denied');
  await expect(imagePicker.pickImage({ source: 'camera' })).rejects.toThrow('cameraDenied');
  expect(launchCamera).not.toHaveBeenCalled();
});
