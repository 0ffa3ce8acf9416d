import { byteLength } from 'base64-js';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Refusal } from '../../functions/domain/Refusal';
import { deleteTemporaryPath } from './files';
import { permissions } from './permissions';

// Together these make the picker return JPEG in place of HEIC, which the server cannot decode.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  includeBase64: true,
  quality: 0.8,
  maxWidth: 1600,
  maxHeight: 1600,
  assetRepresentationMode: 'compatible',
};

const launchPicker = async source => {
  if (source === 'library') return launchImageLibrary(PICKER_OPTIONS);
  if ((await permissions.request('camera')) !== 'granted') throw new Refusal('cameraDenied');
  return launchCamera(PICKER_OPTIONS);
};

export const imagePicker = {
  /** Resolves to null on cancel. Rejects with a Refusal. */
  pickImage: async ({ source }) => {
    const { didCancel, errorCode, assets } = await launchPicker(source);
    if (didCancel) return null;
    if (errorCode === 'camera_unavailable') throw new Refusal('cameraUnavailable');
    const { base64, uri } = assets?.[0] ?? {};
    if (!base64) throw new Refusal('photoUnreadable');

    // `uri` is the picker's unencrypted temporary copy, never the original.
    await deleteTemporaryPath(uri.replace('file://', ''));
    return { base64, byteCount: byteLength(base64) };
  },
};
