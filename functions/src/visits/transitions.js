import { getVisitChanges, isVisitOpen } from '../../domain/visits/states.js';
import { releaseVisitTime } from './bookingDays.js';

/**
 * Applies an event of the transition table and returns the updated appointment. It reads nothing,
 * so `appointment` must have been read in the same transaction.
 */
export const applyVisitEvent = (context, appointment, event) => {
  const { store, now, actor } = context;
  const changes = getVisitChanges(appointment, event, { now, actorId: actor?.id ?? null });
  if (!isVisitOpen(changes)) {
    changes.nextReminderAt = null;
    store.delete('rooms', appointment.roomId);
    if (changes.status !== 'completed') releaseVisitTime(context, appointment);
  }
  store.update('appointments', appointment.id, changes);
  return { ...appointment, ...changes };
};
