import { getPresence } from '../../functions/domain/calls/presence.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { updateCallRecord } from '../../functions/src/calls/callRecord.js';

/** The past visits were completed without a call, so this adds what a video call would record. */
export const seedCalls = async clinic => {
  const visits = await clinic.listRecords('appointments', { status: 'completed' });
  await clinic.runTransaction(context => {
    for (const visit of visits) {
      updateCallRecord(context, visit, {
        location: { region: 'NY', source: 'device' },
        hasSentVideo: { patient: true, therapist: true },
      });
      context.store.update('appointments', visit.id, {
        presence: { ...getPresence(visit), startedAt: visit.startAt + 2 * MINUTE_MS },
      });
    }
  });
};
