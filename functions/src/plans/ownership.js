import { Refusal } from '../../domain/Refusal.js';
import { queuePush } from '../core/outbox.js';

export const assertOwnDiscipline = (actor, discipline) => {
  if (!actor.disciplines.includes(discipline)) throw new Refusal('planOutsideDiscipline');
};

/** Closing a colleague's plan requires a confirmation, and notifies them while on the care team. */
export const confirmReplacement = async (context, plan, isConfirmed) => {
  const { actor, patient } = context;
  if (plan.therapistId === actor.id) return;
  if (!isConfirmed) throw new Refusal('planReplacementUnconfirmed');
  if (patient.therapistIds.includes(plan.therapistId)) {
    await queuePush(context, {
      userId: plan.therapistId,
      kind: 'planReplaced',
      targetId: patient.id,
    });
  }
};
