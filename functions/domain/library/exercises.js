import { ANKLE_EXERCISES } from './ankle.js';
import { BACK_EXERCISES } from './back.js';
import { BALANCE_EXERCISES } from './balance.js';
import { CLARITY_EXERCISES } from './clarity.js';
import { DAILY_LIVING_EXERCISES } from './dailyLiving.js';
import { HAND_EXERCISES } from './hand.js';
import { HIP_EXERCISES } from './hip.js';
import { KNEE_EXERCISES } from './knee.js';
import { LANGUAGE_EXERCISES } from './language.js';
import { MOUTH_EXERCISES } from './mouth.js';
import { SHOULDER_EXERCISES } from './shoulder.js';
import { VOICE_EXERCISES } from './voice.js';
import { WRIST_EXERCISES } from './wrist.js';

export const STARTER_EXERCISES = [
  ...KNEE_EXERCISES,
  ...ANKLE_EXERCISES,
  ...HIP_EXERCISES,
  ...BACK_EXERCISES,
  ...SHOULDER_EXERCISES,
  ...BALANCE_EXERCISES,
  ...HAND_EXERCISES,
  ...WRIST_EXERCISES,
  ...DAILY_LIVING_EXERCISES,
  ...MOUTH_EXERCISES,
  ...VOICE_EXERCISES,
  ...LANGUAGE_EXERCISES,
  ...CLARITY_EXERCISES,
];
