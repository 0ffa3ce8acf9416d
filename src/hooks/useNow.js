import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '../../functions/domain/time';

/** The current instant, updated every `intervalMs` and when the app returns to the foreground. */
export const useNow = (intervalMs = SECOND_MS) => {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
};
