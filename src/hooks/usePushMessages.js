import { useEffect, useEffectEvent } from 'react';
import { invalidateAllQueries } from '../api/queryClient';
import { invalidateInboxQueries } from '../api/services/Inbox.Service';
import { usePushRegistration } from '../api/services/Push.Service';
import { navigateTo, navigationRef } from '../config/navigationRef';
import { getPushGateway } from '../config/runtime';
import { isInCall } from '../store/callStore';
import { showToast } from '../store/noticeStore';
import { isThreadOpen } from '../utils/isThreadOpen';
import { getPushDestination } from '../utils/pushDestination';

const isVisitOnScreen = appointmentId => {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'LiveSession' && route.params.appointmentId === appointmentId;
};

/** Registers this phone for `user`. A push refreshes what it concerns, and a tap opens that. */
export const usePushMessages = user => {
  usePushRegistration(user.id);

  const handlePush = useEffectEvent(push => {
    const isMessage = push.kind === 'message';
    if (isMessage) invalidateInboxQueries();
    else invalidateAllQueries();

    const destination = getPushDestination(push, user);
    if (isMessage && isThreadOpen(destination.params)) return;
    if (push.kind === 'visitWaiting' && isVisitOnScreen(push.targetId)) return;
    // Navigating during a call would end it.
    if (push.wasTapped && destination && !isInCall())
      navigateTo(destination.name, destination.params);
    else showToast(push.text);
  });

  useEffect(() => getPushGateway()?.onMessage(push => handlePush(push)), []);
};
