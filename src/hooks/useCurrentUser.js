import { useSessionStore } from '../store/sessionStore';

export const useCurrentUser = () => useSessionStore(state => state.user);
