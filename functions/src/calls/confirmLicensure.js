import { Refusal } from '../../domain/Refusal.js';
import { getPresence } from '../../domain/calls/presence.js';
import { visitRegionSchema } from '../../domain/calls/schema.js';
import { VISIT_SCOPE } from '../visits/parties.js';
import { assertCanJoin, getCallRecord, updateCallRecord } from './callRecord.js';
import { updatePresence } from './room.js';

/** Releases a held patient. `region` is the one that the therapist was shown. */
export const confirmLicensure = {
  roles: ['therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'create', recordType: 'licensure' },
  schema: visitRegionSchema,
  run: async (context, { region }) => {
    assertCanJoin(context);
    const { record: visit, now } = context;
    const call = await getCallRecord(context, visit);
    if (call.location?.region !== region) throw new Refusal('regionChanged');
    if (!getPresence(visit).isPatientHeld) return {};

    updateCallRecord(context, visit, {
      confirmations: [...call.confirmations, { region, confirmedAt: now }],
    });
    updatePresence(context, visit, { isPatientHeld: false });
    return {};
  },
};
