import { Refusal } from '../../../functions/domain/Refusal';
import { CONNECT_TIMEOUT_MS, DISCONNECT_TIMEOUT_MS } from '../../../src/machines/callConnection';
import { advanceTime, createCallHarness } from './callHarness';

const createOffer = sessionId => ({
  sessionId,
  sequence: 0,
  type: 'offer',
  payload: JSON.stringify({ type: 'offer', sdp: sessionId }),
});
const CANDIDATE = {
  sessionId: 'peer-1',
  sequence: 1,
  type: 'candidate',
  payload: '{"candidate":"host"}',
};

let call;

beforeEach(() => {
  jest.useFakeTimers();
  call = createCallHarness();
});

afterEach(() => jest.clearAllTimers());

describe('joining', () => {
  test('the first party waits', async () => {
    await call.startCall();
    expect(call.getState().phase).toBe('waiting');
  });

  test.each([
    ['therapist', [{ type: 'offer', sessionId: 'own-1', targetSessionId: 'peer-1' }]],
    ['patient', []],
  ])('only the therapist offers: as %s', async (role, expectedSignals) => {
    call = createCallHarness({ role });
    await call.connectCall();
    expect(call.getSentSignals()).toMatchObject(expectedSignals);
  });

  test('an offer that arrives before its sender’s presence is answered', async () => {
    await call.startCall();
    await call.publishEvent('signals', [createOffer('peer-1')]);
    await call.setPeerSession('peer-1');
    expect(call.getSentSignals()).toMatchObject([{ type: 'answer' }]);
  });

  test('a candidate that arrives before the offer is applied after it', async () => {
    await call.connectCall();
    await call.publishEvent('signals', [CANDIDATE]);
    await call.publishEvent('signals', [CANDIDATE, createOffer('peer-1')]);
    expect(call.getConnection().appliedCandidates).toEqual([{ candidate: 'host' }]);
  });

  test('a held patient opens no connection until the hold is released', async () => {
    call = createCallHarness({ isHeld: true });
    await call.startCall();
    await call.setPeerSession('peer-1');
    expect(call.webrtc.connections).toHaveLength(0);
    await call.publishPresence({ isPatientHeld: false });
    expect(call.webrtc.connections).toHaveLength(1);
  });

  test('a snapshot from before the join is ignored', async () => {
    await call.startCall();
    await call.publishEvent('visit', { status: 'booked' });
    expect(call.getState().phase).toBe('waiting');
  });

  test('a join with no reply is retried under the same session id', async () => {
    call.room.join.mockRejectedValueOnce(new Refusal('unreachable'));
    await call.startCall();
    await advanceTime(1);
    expect(call.room.join.mock.calls.map(([input]) => input.sessionId)).toEqual(['own-1', 'own-1']);
  });

  test('a refused join fails with its reason', async () => {
    call.room.join.mockRejectedValue(new Refusal('joinTooEarly'));
    await call.startCall();
    expect(call.getState()).toMatchObject({ phase: 'failed', error: { reason: 'joinTooEarly' } });
  });
});

describe('recovery', () => {
  test('a failure 20 minutes in shows reconnecting until a new connection is up', async () => {
    await call.connectCall();
    await advanceTime(20 * 60_000);
    call.getConnection().setConnectionState('failed');
    await advanceTime(1);
    expect(call.getState().phase).toBe('reconnecting');
    call.webrtc.connections[1].setConnectionState('connected');
    expect(call.getState().phase).toBe('connected');
  });

  test('a short outage keeps the connection', async () => {
    await call.connectCall();
    call.getConnection().setConnectionState('disconnected');
    await advanceTime(DISCONNECT_TIMEOUT_MS - 1);
    call.getConnection().setConnectionState('connected');
    await advanceTime(CONNECT_TIMEOUT_MS);
    expect(call.webrtc.connections).toHaveLength(1);
  });

  test('a long outage replaces the connection', async () => {
    await call.connectCall();
    call.getConnection().setConnectionState('disconnected');
    await advanceTime(DISCONNECT_TIMEOUT_MS + 1);
    expect(call.webrtc.connections).toHaveLength(2);
  });

  test('a peer that never answers is reported in the next join', async () => {
    await call.startCall();
    await call.setPeerSession('peer-1');
    await advanceTime(CONNECT_TIMEOUT_MS + 1);
    expect(call.room.join.mock.lastCall[0]).toMatchObject({
      sessionId: 'own-2',
      isPeerUnresponsive: true,
    });
  });

  test('after the peer rejoins, its old signals are ignored', async () => {
    await call.connectCall();
    await call.setPeerSession('peer-2');
    await call.publishEvent('signals', [createOffer('peer-2'), createOffer('peer-1'), CANDIDATE]);
    expect(call.getConnection()).toMatchObject({
      remoteDescription: { sdp: 'peer-2' },
      appliedCandidates: [],
    });
  });

  test('when the peer leaves, the call waits without retrying', async () => {
    await call.connectCall();
    call.getConnection().setConnectionState('disconnected');
    await call.setPeerSession(null);
    await advanceTime(CONNECT_TIMEOUT_MS);
    expect(call.getState().phase).toBe('waiting');
    expect(call.room.join).toHaveBeenCalledTimes(1);
  });

  test('leaving during a join leaves the room once the join has settled', async () => {
    let resolveJoin;
    call.room.join.mockReturnValue(new Promise(resolve => (resolveJoin = resolve)));
    await call.startCall();
    call.machine.leave();
    expect(call.room.leave).not.toHaveBeenCalled();
    resolveJoin({});
    await advanceTime();
    expect(call.room.leave).toHaveBeenCalledWith({ sessionId: 'own-1' });
  });
});

test('reports to the server when media connects', async () => {
  await call.connectCall();
  expect(call.room.reportConnection.mock.calls).toEqual([[{ sessionId: 'own-1' }]]);
});
