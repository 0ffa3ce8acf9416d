import { createInstance } from 'i18next';
import { createFormat } from '../../domain/format/dates.js';
import sharedEn from '../../domain/locale/en.js';
import sharedEs from '../../domain/locale/es.js';
import en from './locale/en.js';
import es from './locale/es.js';

const i18n = createInstance();
i18n.init({
  resources: {
    en: { translation: { ...sharedEn, ...en } },
    es: { translation: { ...sharedEs, ...es } },
  },
  interpolation: { escapeValue: false },
});

/** Every document shows times in the patient's zone, whoever exports it. */
export const createDocumentFormat = (patient, language) =>
  createFormat({ t: i18n.getFixedT(language), timeZone: patient.timezone, language });
