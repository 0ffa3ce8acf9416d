import { applyDeadline } from '../../domain/checkIns/status.js';
import { recordSystemEvent } from '../core/audit.js';
import { forEachRecord } from '../core/paging.js';
import { saveCheckIn } from './latestCheckIn.js';

/** Covers a phone that never asked for the analysis, and a function that stopped during it. */
export const failOverdueCheckIns = {
  schedule: 'every 5 minutes',
  run: context => {
    // `deadlineAt` is null unless the check-in is pending.
    const query = context.db.collection('checkIns').where('deadlineAt', '<=', context.now);
    return forEachRecord(context, query, { orderBy: 'deadlineAt' }, ({ id }) =>
      context.runTransaction(async transaction => {
        const checkIn = await transaction.store.get('checkIns', id);
        recordSystemEvent(transaction, {
          action: 'assessments.failOverdueCheckIns',
          verb: 'update',
          recordType: 'checkIn',
          recordId: id,
          patientIds: [checkIn.patientId],
        });
        await saveCheckIn(transaction, applyDeadline(checkIn, transaction.now));
      }),
    );
  },
};
