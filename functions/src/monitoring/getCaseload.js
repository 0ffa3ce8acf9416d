import { object } from 'yup';
import { compareByNeed, createCaseloadRow } from '../../domain/monitoring/caseload.js';
import { getUnreadCount } from '../messages/unread.js';
import { countUnsignedNotes } from '../notes/unsigned.js';
import { getNextVisit } from '../visits/nextVisit.js';
import { getRollingWindow, parseSummary } from './summary.js';

const ROW_FIELDS = [
  'name',
  'timezone',
  'status',
  'consentData',
  'therapistIds',
  'activityJson',
  'alertReviewers',
];

const listCaseloadRows = async context => {
  const { db, store, actor } = context;
  const summaries = await store.query(
    db
      .collection('summaries')
      .where('therapistIds', 'array-contains', actor.id)
      .select(...ROW_FIELDS),
  );
  const timeZones = new Set(summaries.map(summary => summary.timezone));
  const windowsByZone = new Map(
    [...timeZones].map(timezone => [timezone, getRollingWindow(context, { timezone })]),
  );
  return summaries
    .map(parseSummary)
    .map(summary => createCaseloadRow(summary, actor, windowsByZone.get(summary.timezone)))
    .sort(compareByNeed);
};

export const getCaseload = {
  roles: ['therapist'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'caseload' },
  schema: object(),
  run: async context => {
    const [patients, nextVisit, unsignedNoteCount, unreadCount] = await Promise.all([
      listCaseloadRows(context),
      getNextVisit(context, context.actor),
      countUnsignedNotes(context, context.actor.id),
      getUnreadCount(context, context.actor.id),
    ]);
    context.audit.patientIds = patients.map(patient => patient.id);
    return { patients, nextVisit, unsignedNoteCount, unreadCount };
  },
};
