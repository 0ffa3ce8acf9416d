import { sendExerciseReminders } from './exerciseReminders.js';
import { listThreads } from './listThreads.js';
import { markRead } from './markRead.js';
import { listOlderMessages, openThread } from './readThread.js';
import { sendMessage } from './sendMessage.js';

export const actions = { listThreads, openThread, listOlderMessages, sendMessage, markRead };

export const sweeps = { sendExerciseReminders };

// `sendMessage` decodes uploads, so it needs the same memory as the images area.
export { callableOptions } from '../images/index.js';
