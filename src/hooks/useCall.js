import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { invalidateAllQueries } from '../api/queryClient';
import { createRoomClient } from '../api/services/Call.Service';
import { getDevice } from '../config/runtime';
import { createCallMachine } from '../machines/callMachine';
import { setIsInCall } from '../store/callStore';
import { useCurrentUser } from './useCurrentUser';

/** Joins the call on mount and leaves it on unmount. Returns the machine and its state. */
export const useCall = ({ appointmentId, hasVideo }) => {
  const user = useCurrentUser();
  const [machine] = useState(() =>
    createCallMachine({
      role: user.role,
      room: createRoomClient({ appointmentId, userId: user.id }),
      webrtc: getDevice().webrtc,
    }),
  );

  useEffect(() => {
    const { screen, speech } = getDevice();
    setIsInCall(true);
    speech.stop();
    screen.setKeepAwake(true);
    machine.start({ hasVideo });
    const subscription = AppState.addEventListener('change', appState =>
      machine.setPaused(appState === 'background'),
    );
    return () => {
      subscription.remove();
      machine.leave();
      screen.setKeepAwake(false);
      setIsInCall(false);
      invalidateAllQueries();
    };
  }, [machine, hasVideo]);

  return { machine, call: useStore(machine.store) };
};
