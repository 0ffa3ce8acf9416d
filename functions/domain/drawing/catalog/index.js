import { ANKLE_DRAWINGS } from './ankle.js';
import { BACK_DRAWINGS } from './back.js';
import { BALANCE_DRAWINGS } from './balance.js';
import { DAILY_LIVING_DRAWINGS } from './dailyLiving.js';
import { HAND_DRAWINGS } from './hand.js';
import { HIP_DRAWINGS } from './hip.js';
import { KNEE_DRAWINGS } from './knee.js';
import { SHOULDER_DRAWINGS } from './shoulder.js';
import { SPEECH_DRAWINGS } from './speech.js';

export const DRAWINGS = {
  ...KNEE_DRAWINGS,
  ...ANKLE_DRAWINGS,
  ...HIP_DRAWINGS,
  ...BACK_DRAWINGS,
  ...SHOULDER_DRAWINGS,
  ...BALANCE_DRAWINGS,
  ...HAND_DRAWINGS,
  ...DAILY_LIVING_DRAWINGS,
  ...SPEECH_DRAWINGS,
};
