import { matchesSearch } from '../text.js';
import { normalizeCode } from './codes.js';
import { LOWER_LIMB_DIAGNOSES } from './lowerLimb.js';
import { NEUROLOGY_AND_SPEECH_DIAGNOSES } from './neurologyAndSpeech.js';
import { SPINE_AND_GENERAL_DIAGNOSES } from './spineAndGeneral.js';
import { UPPER_LIMB_DIAGNOSES } from './upperLimb.js';

/** Billable ICD-10-CM codes for fiscal year 2027, with shortened names. */
export const DIAGNOSES = [
  ...LOWER_LIMB_DIAGNOSES,
  ...SPINE_AND_GENERAL_DIAGNOSES,
  ...UPPER_LIMB_DIAGNOSES,
  ...NEUROLOGY_AND_SPEECH_DIAGNOSES,
];

/** Null when `code` is not in DIAGNOSES. */
export const getDiagnosisName = (code, language) =>
  DIAGNOSES.find(diagnosis => diagnosis.code === code)?.name[language] ?? null;

export const formatDiagnosis = (code, language) => {
  const name = getDiagnosisName(code, language);
  return name ? `${name} (${code})` : code;
};

/** A billable code is never the prefix of another, so a prefix of a listed code is a category. */
export const isKnownCategory = code =>
  DIAGNOSES.some(diagnosis => diagnosis.code !== code && diagnosis.code.startsWith(code));

/** Matches `query` as a code prefix, or as words of the name in either language. */
export const searchDiagnoses = query => {
  const codePrefix = normalizeCode(query);
  return DIAGNOSES.filter(
    ({ code, name }) =>
      code.startsWith(codePrefix) || matchesSearch(`${code} ${name.en} ${name.es}`, query),
  );
};
