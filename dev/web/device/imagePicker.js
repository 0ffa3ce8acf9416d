import { fromByteArray } from 'base64-js';

const chooseFile = source =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    if (source === 'camera') input.capture = 'environment';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

export const imagePicker = {
  pickImage: async ({ source }) => {
    const file = await chooseFile(source);
    if (!file) return null;
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { base64: fromByteArray(bytes), byteCount: bytes.length };
  },
};
