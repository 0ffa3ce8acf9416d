import { create } from 'zustand';

/** `login` is the Firebase identity ({ uid, email }); `user` is its profile, once one exists. */
export const useSessionStore = create(() => ({ isRestored: false, login: null, user: null }));
