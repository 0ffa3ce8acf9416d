import { create } from 'zustand';

/**
 * `isRestored` turns true once the launch has decided `isLocked`. `isCovered` holds from entering
 * the background until the return has decided it, so that no frame is drawn in between.
 */
export const useLockStore = create(() => ({
  isRestored: false,
  isLocked: false,
  isCovered: false,
}));

export const unlockApp = () => useLockStore.setState({ isLocked: false });
