import { getHome } from './getHome.js';

export const actions = { getHome };
