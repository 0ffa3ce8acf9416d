import { render, screen } from '@testing-library/react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';
import { webrtc } from '../../../src/device/webrtc';

jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCView: 'RTCView',
}));

test('an audio-only stream does not request the camera', () => {
  webrtc.openStream({ hasVideo: false });
  expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({ audio: true, video: false });
});

test('releasing a stream frees its native tracks', () => {
  const stream = { release: jest.fn() };
  webrtc.releaseStream(stream);
  expect(stream.release).toHaveBeenCalledWith();
});

test('flipping repeats the video format, which applyConstraints would otherwise reset', () => {
  const track = { applyConstraints: jest.fn() };
  webrtc.setFacingMode(track, 'environment');
  expect(track.applyConstraints).toHaveBeenCalledWith({
    width: 1280,
    height: 720,
    frameRate: 30,
    facingMode: 'environment',
  });
});

test('call audio uses the video profile, which selects the loudspeaker', () => {
  webrtc.startCallAudio();
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

test('the self view is drawn above the stage', () => {
  render(<webrtc.VideoView stream={{ toURL: () => 'stream-tag' }} isOverlay />);
  expect(screen.toJSON().props).toMatchObject({ streamURL: 'stream-tag', zOrder: 1 });
});
