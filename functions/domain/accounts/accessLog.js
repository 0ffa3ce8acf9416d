import { getDateInZone } from '../time.js';

const ACTIVITY_BY_VERB = {
  read: 'viewed',
  export: 'copied',
  create: 'changed',
  update: 'changed',
  delete: 'removed',
};

/**
 * Groups audit `events` (newest first) by actor and by date in `timeZone`. A group's `activities`
 * maps viewed, copied, changed or removed to the record types concerned.
 */
export const groupAccessEvents = (events, timeZone) => {
  const groups = new Map();
  for (const { at, actorId, actorName, actorRole, verb, recordType, outcome } of events) {
    const date = getDateInZone(at, timeZone);
    const id = `${date}_${actorId}`;
    if (!groups.has(id)) {
      groups.set(id, {
        id,
        date,
        actorName,
        actorRole,
        lastAt: at,
        activities: {},
        wasDenied: false,
      });
    }
    const group = groups.get(id);
    if (outcome === 'denied') {
      group.wasDenied = true;
    } else {
      const activity = ACTIVITY_BY_VERB[verb];
      group.activities[activity] = [...new Set(group.activities[activity]).add(recordType)];
    }
  }
  return [...groups.values()];
};
