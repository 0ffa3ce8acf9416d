import { listSearchPrefixes } from '../../domain/admin/search.js';
import { toSearchText } from '../../domain/text.js';

// Copied into the patient's summary so that Caseload reads one document per patient.
const SUMMARY_FIELDS = [
  'name',
  'dob',
  'timezone',
  'status',
  'therapistIds',
  'consentTelehealth',
  'consentData',
];

/** The only writer of `users/{uid}`. Keeps `searchName` and the summary's copy current. */
export const updateUser = ({ store }, user, changes) => {
  const searchFields = changes.name
    ? { searchName: toSearchText(changes.name), searchPrefixes: listSearchPrefixes(changes.name) }
    : {};
  store.merge('users', user.id, { ...changes, ...searchFields });
  const summaryEntries = Object.entries(changes).filter(([key]) => SUMMARY_FIELDS.includes(key));
  if (user.role === 'patient' && summaryEntries.length > 0) {
    store.merge('summaries', user.id, Object.fromEntries(summaryEntries));
  }
};

export const getUsersById = async ({ store }, ids) => {
  const users = await store.getMany('users', [...new Set(ids)]);
  return Object.fromEntries(users.filter(Boolean).map(user => [user.id, user]));
};
