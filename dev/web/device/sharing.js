import { toByteArray } from 'base64-js';

export const sharing = {
  shareFile: async ({ fileName, mimeType, base64 }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([toByteArray(base64)], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
