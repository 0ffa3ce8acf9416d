import { Refusal } from '../../domain/Refusal.js';
import { serializeVisitEvent } from '../../domain/visits/icalendar.js';
import { visitIdSchema } from '../../domain/visits/schema.js';
import { isVisitOpen } from '../../domain/visits/states.js';
import { assertActorIsParty, VISIT_SCOPE } from './parties.js';

export const exportVisitEvent = {
  roles: ['patient', 'therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'export', recordType: 'appointment' },
  schema: visitIdSchema,
  run: async context => {
    const { actor, now, record: visit } = context;
    assertActorIsParty(context, visit);
    if (!isVisitOpen(visit)) throw new Refusal('visitClosed');
    const content = serializeVisitEvent(visit, { language: actor.language, now });
    return {
      fileName: 'mendstep.ics',
      mimeType: 'text/calendar',
      base64: Buffer.from(content).toString('base64'),
    };
  },
};
