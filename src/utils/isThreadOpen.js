import { getThreadId } from '../../functions/domain/messages/thread';
import { navigationRef } from '../config/navigationRef';

/** True when the focused screen is the thread of `parties`. */
export const isThreadOpen = parties => {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Thread' && getThreadId(route.params ?? {}) === getThreadId(parties);
};
