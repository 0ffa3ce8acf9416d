import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

export const CACHE_DIRECTORY = fs.dirs.CacheDir;

/** Creates missing parent directories. */
export const writeBase64File = (path, base64) => fs.writeFile(path, base64, 'base64');

/** Deletes a file or a directory tree. Never rejects: the system may have purged `path` already. */
export const deleteTemporaryPath = path => fs.unlink(path).catch(() => {});
