import { createStream } from '../../support/jest/webrtcDouble';
import { advanceTime, createCallHarness } from './callHarness';

const PEER_STATUS = {
  isMuted: true,
  isCameraOn: true,
  isPaused: false,
  counters: { isVisible: true, repCount: 7, elapsedMs: 0, isRunning: false },
};

let call;

const getSentStatus = () => JSON.parse(call.getConnection().channel.send.mock.lastCall[0]);
const receiveMessage = data => call.getConnection().channel.emit('message', { data });

beforeEach(() => {
  jest.useFakeTimers();
  call = createCallHarness();
});

afterEach(() => jest.clearAllTimers());

describe('releasing the camera and microphone', () => {
  test.each([
    ['left', () => call.machine.leave()],
    ['ended', () => call.publishEvent('visit', { status: 'completed' })],
    ['replaced', () => call.publishPresence({ sessionIds: { patient: 'other-device' } })],
  ])('happens when the call is %s', async (expectedPhase, finishCall) => {
    await call.connectCall();
    const { localStream } = call.getState();
    await finishCall();
    expect(call.getState().phase).toBe(expectedPhase);
    expect(call.webrtc.releaseStream.mock.calls).toEqual([[localStream]]);
    expect(call.webrtc.stopCallAudio).toHaveBeenCalledTimes(1);
    expect(call.getConnection().close).toHaveBeenCalled();
  });

  test('happens for a stream that opens after leaving', async () => {
    const starting = call.startCall();
    call.machine.leave();
    await starting;
    expect(call.webrtc.releaseStream).toHaveBeenCalledTimes(1);
  });

  test('happens for a stream with no audio track, which fails the call', async () => {
    call.webrtc.openStream.mockResolvedValue(createStream(['video']));
    await call.startCall();
    expect(call.webrtc.releaseStream).toHaveBeenCalledTimes(1);
    expect(call.getState().error.reason).toBe('mediaUnavailable');
  });
});

describe('controls', () => {
  test.each([
    ['toggleMute', [false, true]],
    ['toggleCamera', [true, false]],
  ])('%s disables only its track', async (control, expectedFlags) => {
    await call.connectCall();
    await call.machine[control]();
    expect(
      call
        .getState()
        .localStream.getTracks()
        .map(track => track.enabled),
    ).toEqual(expectedFlags);
  });

  test('flipping alternates between the cameras', async () => {
    await call.connectCall();
    await call.machine.flipCamera();
    await call.machine.flipCamera();
    expect(call.webrtc.setFacingMode.mock.calls.map(([, mode]) => mode)).toEqual([
      'environment',
      'user',
    ]);
  });

  test('an audio-only therapist still asks for the patient’s video', async () => {
    call = createCallHarness({ role: 'therapist' });
    await call.connectCall({ hasVideo: false });
    expect(call.getConnection().addTransceiver).toHaveBeenCalledWith('video', {
      direction: 'recvonly',
    });
  });

  test('adding the camera to an audio-only call keeps it muted', async () => {
    await call.connectCall({ hasVideo: false });
    call.machine.toggleMute();
    await call.machine.toggleCamera();
    await advanceTime();
    expect(call.getConnection().addTrack.mock.calls.map(([track]) => track)).toEqual([
      { kind: 'audio', enabled: false },
      { kind: 'video', enabled: true },
    ]);
  });

  test('a camera that is still denied leaves the call connected', async () => {
    await call.connectCall({ hasVideo: false });
    call.webrtc.openStream.mockResolvedValue(createStream(['audio']));
    await expect(call.machine.toggleCamera()).rejects.toThrow('videoUnavailable');
    expect(call.getState().phase).toBe('connected');
  });
});

describe('a pause', () => {
  const isVideoEnabled = () => call.getState().localStream.getVideoTracks()[0].enabled;

  test('stops the camera', async () => {
    await call.connectCall();
    call.machine.setPaused(true);
    expect(isVideoEnabled()).toBe(false);
  });

  test('restarts the camera when it ends', async () => {
    await call.connectCall();
    call.machine.setPaused(true);
    call.machine.setPaused(false);
    expect(isVideoEnabled()).toBe(true);
  });

  test('does not restart a camera that was turned off', async () => {
    await call.connectCall();
    await call.machine.toggleCamera();
    call.machine.setPaused(true);
    call.machine.setPaused(false);
    expect(isVideoEnabled()).toBe(false);
  });
});

describe('status messages', () => {
  test('the peer is told of a pause', async () => {
    await call.connectCall();
    call.machine.setPaused(true);
    expect(getSentStatus().isPaused).toBe(true);
  });

  test('a peer that joins later receives the current status', async () => {
    await call.startCall();
    call.machine.toggleMute();
    await call.setPeerSession('peer-1');
    call.getConnection().channel.emit('open');
    expect(getSentStatus().isMuted).toBe(true);
  });

  test.each([
    ['patient', 7],
    ['therapist', 0],
  ])('only the patient adopts the peer’s counters: as %s', async (role, expectedRepCount) => {
    call = createCallHarness({ role });
    await call.connectCall();
    receiveMessage(JSON.stringify(PEER_STATUS));
    expect(call.getState().counters.repCount).toBe(expectedRepCount);
  });

  test.each(['not json', 'null', '{"isMuted":true}'])('ignores the message %s', async text => {
    await call.connectCall();
    receiveMessage(text);
    expect(call.getState().remoteStatus.isMuted).toBe(false);
  });
});
