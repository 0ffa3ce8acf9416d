import { boolean, number, object } from 'yup';
import { MAX_REP_COUNT } from './counters.js';

const peerStatusSchema = object({
  isMuted: boolean().required(),
  isCameraOn: boolean().required(),
  isPaused: boolean().required(),
  counters: object({
    isVisible: boolean().required(),
    repCount: number().integer().min(0).max(MAX_REP_COUNT).required(),
    elapsedMs: number().min(0).required(),
    isRunning: boolean().required(),
  }),
});

/** Parses a data channel message. Returns null if it is malformed: no server has checked it. */
export const parsePeerStatus = text => {
  try {
    return peerStatusSchema.validateSync(JSON.parse(text), { stripUnknown: true });
  } catch {
    return null;
  }
};
