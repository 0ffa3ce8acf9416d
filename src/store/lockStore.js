import { create } from 'zustand';

export const useLockStore = create(() => ({ isLocked: false }));

export const useIsLocked = () => useLockStore(state => state.isLocked);
