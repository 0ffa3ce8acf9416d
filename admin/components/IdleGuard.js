import { useEffect, useState } from 'react';
import { MINUTE_MS, SECOND_MS } from '../../functions/domain/time';
import { getMsUntilIdleTimeout, recordActivity } from '../api/idleTimer';
import { endSession } from '../api/session';
import { Notice } from './ui';

const ACTIVITY_EVENTS = ['pointermove', 'pointerdown', 'keydown', 'wheel'];

const handleActivity = () => {
  // The keypress that wakes a computer must not renew a session that expired during sleep.
  if (getMsUntilIdleTimeout() > 0) recordActivity();
};

/** Signs an idle agent out, after a warning in the last minute. */
const IdleGuard = () => {
  const [isExpiring, setIsExpiring] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => {
      const remainingMs = getMsUntilIdleTimeout();
      setIsExpiring(remainingMs <= MINUTE_MS);
      if (remainingMs <= 0) endSession('idleTimeout');
    }, SECOND_MS);
    ACTIVITY_EVENTS.forEach(type => window.addEventListener(type, handleActivity));
    return () => {
      clearInterval(timer);
      ACTIVITY_EVENTS.forEach(type => window.removeEventListener(type, handleActivity));
    };
  }, []);

  if (!isExpiring) return null;
  return (
    <div className="idle-warning">
      <Notice tone="attention">
        You will be signed out in a minute. Move the mouse or press a key to stay.
      </Notice>
    </div>
  );
};

export default IdleGuard;
