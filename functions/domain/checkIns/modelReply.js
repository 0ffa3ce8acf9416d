import { array, object, string } from 'yup';
import { RISKS } from './risk.js';

const MAX_SUMMARY_LENGTH = 1000;
const MAX_FOCUS_AREA_COUNT = 3;

/** A closed list, so that each reader sees them in their own language and none is a prescription. */
export const FOCUS_AREAS = [
  'painControl',
  'swelling',
  'movement',
  'strength',
  'balance',
  'dailyTasks',
  'communication',
  'swallowing',
  'exerciseRoutine',
  'exerciseTechnique',
  'restAndSleep',
  'mood',
];

export const REPLY_JSON_SCHEMA = {
  type: 'object',
  additionalProperties: false,
  required: ['summary', 'risk', 'focusAreas'],
  properties: {
    summary: { type: 'string', minLength: 1, maxLength: MAX_SUMMARY_LENGTH },
    risk: { type: 'string', enum: RISKS },
    focusAreas: {
      type: 'array',
      minItems: 1,
      maxItems: MAX_FOCUS_AREA_COUNT,
      items: { type: 'string', enum: FOCUS_AREAS },
    },
  },
};

const replySchema = object({
  summary: string().max(MAX_SUMMARY_LENGTH).matches(/\S/).required(),
  risk: string().oneOf(RISKS).required(),
  focusAreas: array(string().oneOf(FOCUS_AREAS).required())
    .min(1)
    .max(MAX_FOCUS_AREA_COUNT)
    .required(),
}).required();

/** Null when `reply` is malformed. A model server may ignore REPLY_JSON_SCHEMA. */
export const parseModelReply = reply =>
  replySchema.isValidSync(reply, { strict: true })
    ? {
        summary: reply.summary.trim(),
        risk: reply.risk,
        focusAreas: [...new Set(reply.focusAreas)],
      }
    : null;
