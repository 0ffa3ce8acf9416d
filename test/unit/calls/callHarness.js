import {
  changePresence,
  getOtherRole,
  getPresence,
} from '../../../functions/domain/calls/presence';
import { createCallMachine } from '../../../src/machines/callMachine';
import { createWebrtcDouble } from '../../support/jest/webrtcDouble';

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** A call machine with an in-memory room. Its own session ids are own-1, own-2 and so on. */
export const createCallHarness = ({ role = 'patient', isHeld = false } = {}) => {
  let presence = changePresence(getPresence({}), { isPatientHeld: isHeld });
  let sessionCount = 0;
  const listeners = {};

  const addListener = (name, listener) => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };

  const room = {
    createSessionId: () => `own-${(sessionCount += 1)}`,
    isRetryable: error => error.reason === 'unreachable',
    join: jest.fn(async ({ sessionId }) => {
      if (presence.isPatientHeld) return { presence, token: null };
      presence = changePresence(presence, { sessionIds: { [role]: sessionId } });
      return { presence, token: { roomId: 'room', iceServers: [] } };
    }),
    reportConnection: jest.fn(async () => {}),
    leave: jest.fn(async () => {}),
    sendSignal: jest.fn(async () => {}),
    watchVisit: listener => addListener('visit', listener),
    watchSignals: (_target, listener) => addListener('signals', listener),
  };
  const webrtc = createWebrtcDouble();
  const machine = createCallMachine({ role, room, webrtc });

  const publishEvent = (name, value) => {
    listeners[name](value);
    return advanceTime();
  };

  const publishPresence = changes => {
    presence = changePresence(presence, changes);
    return publishEvent('visit', { status: 'in_progress', presence });
  };

  const harness = {
    machine,
    room,
    webrtc,
    publishEvent,
    publishPresence,
    getState: machine.store.getState,
    getConnection: () => webrtc.connections.at(-1),
    getSentSignals: () => room.sendSignal.mock.calls.map(([, signal]) => signal),
    setPeerSession: sessionId =>
      publishPresence({ sessionIds: { [getOtherRole(role)]: sessionId } }),
    startCall: ({ hasVideo = true } = {}) => {
      machine.start({ hasVideo });
      return advanceTime();
    },
    connectCall: async options => {
      await harness.startCall(options);
      await harness.setPeerSession('peer-1');
      harness.getConnection().setConnectionState('connected');
    },
  };
  return harness;
};
