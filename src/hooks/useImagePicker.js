import { useMutation } from '@tanstack/react-query';
import { assertImageSize } from '../../functions/domain/images/schema';
import { getDevice } from '../config/runtime';

const readImage = async source => {
  const image = await getDevice().imagePicker.pickImage({ source });
  if (!image) return null;
  assertImageSize(image.byteCount);
  return { base64: image.base64, uri: `data:image/jpeg;base64,${image.base64}` };
};

/**
 * `pickImage('library' | 'camera')` calls `onPick({ base64, uri })` unless the user cancels. A
 * failure, including an image over the size limit, is reported through `error`.
 */
export const useImagePicker = onPick => {
  const { mutate, error, reset } = useMutation({
    mutationFn: readImage,
    onSuccess: image => {
      if (image) onPick(image);
    },
    gcTime: 0,
    meta: { skipInvalidation: true },
  });
  return { pickImage: mutate, error, clearError: reset };
};
