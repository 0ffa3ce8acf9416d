import sharedEn from '../../../functions/domain/locale/en';
import sharedEs from '../../../functions/domain/locale/es';
import documentsEn from '../../../functions/src/records/locale/en';
import documentsEs from '../../../functions/src/records/locale/es';
import appEn from '../../../src/assets/locale/en';
import appEs from '../../../src/assets/locale/es';

const listEntries = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => listEntries(child, [...path, key]));

const flattenFiles = files => files.flatMap(file => listEntries(file));

/** `[key, text]` entries, by i18next instance and language. */
export const ENTRIES = {
  app: { en: flattenFiles(appEn), es: flattenFiles(appEs) },
  server: { en: flattenFiles([sharedEn, documentsEn]), es: flattenFiles([sharedEs, documentsEs]) },
};

export const listKeys = entries => entries.map(([key]) => key);
