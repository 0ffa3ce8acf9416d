import { useEffect, useEffectEvent } from 'react';
import { invalidateAllQueries } from '../api/queryClient';
import { invalidateInboxQueries } from '../api/services/Inbox.Service';
import { usePushRegistration } from '../api/services/Push.Service';
import { navigateTo, navigationRef } from '../config/navigationRef';
import { getPushGateway } from '../config/runtime';
import { isInCall } from '../store/callStore';
import { showToast } from '../store/noticeStore';
import { getPushDestination } from '../utils/pushDestination';

const isThreadOpenWith = senderId => {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Thread' && Object.values(route.params).includes(senderId);
};

/** Registers this phone for `user`. A push refreshes what it concerns, and a tap opens that. */
export const usePushMessages = user => {
  usePushRegistration(user.id);

  const handlePush = useEffectEvent(push => {
    const isMessage = push.kind === 'message';
    if (isMessage) invalidateInboxQueries();
    else invalidateAllQueries();
    if (isMessage && isThreadOpenWith(push.targetId)) return;

    const destination = getPushDestination(push, user);
    // Navigating during a call would end it.
    if (push.wasTapped && destination && !isInCall())
      navigateTo(destination.name, destination.params);
    else showToast(push.text);
  });

  useEffect(() => getPushGateway()?.onMessage(push => handlePush(push)), []);
};
