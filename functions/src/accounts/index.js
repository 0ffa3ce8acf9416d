import { getProfile } from './getProfile.js';

export const actions = { getProfile };
