import { checkInIdSchema } from '../../domain/checkIns/schema.js';
import { saveCheckIn } from './latestCheckIn.js';

export const reviewCheckIn = {
  roles: ['therapist'],
  scope: { collection: 'checkIns', idField: 'checkInId' },
  audit: { verb: 'update', recordType: 'checkIn' },
  schema: checkInIdSchema,
  run: async context => {
    const { actor, record, now } = context;
    if (record.reviewedAt) return record;
    const checkIn = { ...record, reviewedAt: now, reviewedBy: actor.id };
    await saveCheckIn(context, checkIn);
    return checkIn;
  },
};
