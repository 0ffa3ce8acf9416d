import { Refusal } from '../../domain/Refusal.js';
import { listReviewerIds, REVIEWABLE_KINDS } from '../../domain/monitoring/alerts.js';
import { reviewAlertSchema } from '../../domain/monitoring/schema.js';

export const reviewAlert = {
  roles: ['therapist'],
  scope: { collection: 'alerts', idField: 'alertId' },
  audit: { verb: 'update', recordType: 'alert' },
  schema: reviewAlertSchema,
  /** `revision` is the one on the therapist's screen; later evidence keeps the alert open. */
  run: ({ store, actor, patient, record: alert, now }, { revision }) => {
    if (!REVIEWABLE_KINDS.includes(alert.kind) || revision > alert.revision) {
      throw new Refusal('invalidValue');
    }
    const reviews = { ...alert.reviews };
    if (revision > (reviews[actor.id]?.revision ?? 0)) reviews[actor.id] = { revision, at: now };

    const reviewerIds = listReviewerIds({ ...alert, reviews });
    const isOpen =
      alert.status === 'open' && patient.therapistIds.some(id => !reviewerIds.includes(id));
    store.update('alerts', alert.id, { reviews, status: isOpen ? 'open' : 'reviewed' });
    store.merge('summaries', patient.id, {
      alertReviewers: { [alert.kind]: isOpen ? reviewerIds : null },
    });
    return { hasNewEvidence: !reviewerIds.includes(actor.id) };
  },
};
