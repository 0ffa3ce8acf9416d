import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getDevice } from '../config/runtime';

/**
 * Requests each permission in `names` (a constant array) in turn. Returns { [name]: 'granted' |
 * 'denied' } for those answered so far, and notices a grant that is made later in Settings.
 */
export const usePermissionRequests = names => {
  const [statuses, setStatuses] = useState({});

  useEffect(() => {
    const { permissions } = getDevice();
    let isMounted = true;
    const setStatus = (name, status) => setStatuses(current => ({ ...current, [name]: status }));

    // The system shows one prompt at a time.
    const requestInTurn = async () => {
      for (const name of names) {
        if (!isMounted) return;
        const status = await permissions.request(name).catch(() => 'denied');
        setStatus(name, status === 'granted' ? 'granted' : 'denied');
      }
    };

    const detectGrant = async name => {
      if ((await permissions.getStatus(name)) === 'granted') setStatus(name, 'granted');
    };

    requestInTurn();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') names.forEach(detectGrant);
    });
    return () => {
      isMounted = false;
      subscription.remove();
    };
  }, [names]);

  return statuses;
};
