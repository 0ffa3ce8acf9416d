import { create } from 'zustand';

const useCallStore = create(() => ({ isInCall: false }));

export const setIsInCall = value => useCallStore.setState({ isInCall: value });

export const isInCall = () => useCallStore.getState().isInCall;

export const useIsInCall = () => useCallStore(state => state.isInCall);
