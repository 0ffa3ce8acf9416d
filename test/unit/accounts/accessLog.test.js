import { groupAccessEvents } from '../../../functions/domain/accounts/accessLog';
import { AUDIT_RECORD_TYPES } from '../../../functions/domain/auditVocabulary';
import i18n from '../../../src/config/i18n';

const groupEvents = events =>
  groupAccessEvents(
    events.map(({ at = '2027-02-09T16:00Z', ...fields }) => ({
      at: Date.parse(at),
      actorId: 'dana',
      verb: 'read',
      recordType: 'chart',
      outcome: 'allowed',
      ...fields,
    })),
    'America/Los_Angeles',
  );

test("groups by the day in the patient's zone", () => {
  const groups = groupEvents([{ at: '2027-02-10T09:00Z' }, { at: '2027-02-10T01:30Z' }, {}]);
  expect(groups.map(group => group.date)).toEqual(['2027-02-10', '2027-02-09']);
});

test('keeps one group per actor when their events interleave', () => {
  expect(groupEvents([{}, { actorId: 'sam' }, {}])).toHaveLength(2);
});

test('lists each record type once per activity', () => {
  const [group] = groupEvents([
    {},
    {},
    { verb: 'create', recordType: 'plan' },
    { verb: 'update', recordType: 'plan' },
  ]);
  expect(group.activities).toEqual({ viewed: ['chart'], changed: ['plan'] });
});

test('does not count a denied request as a view', () => {
  const [{ activities, wasDenied }] = groupEvents([{ outcome: 'denied' }]);
  expect({ activities, wasDenied }).toEqual({ activities: {}, wasDenied: true });
});

test('has plain words for every audited record type', () => {
  const missingTypes = AUDIT_RECORD_TYPES.filter(
    type => !i18n.exists(`accessLog.recordTypes.${type}`),
  );
  expect(missingTypes).toEqual([]);
});
