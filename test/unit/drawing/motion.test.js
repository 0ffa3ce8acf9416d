import { getPose } from '../../../functions/domain/drawing/keyPoses';
import { getLoopProgress } from '../../../functions/domain/drawing/playback';
import { expectWithinRange, PROGRESS_SAMPLES } from './sampling';

describe('getPose', () => {
  const drawing = {
    basePose: { angle: 0, hand: 'flat' },
    keyPoses: [{}, { angle: 90 }, { angle: 80 }],
  };

  test.each([
    [0, 0],
    [0.5, 90],
    [1, 80],
  ])('passes through the key pose at progress %d', (progress, angle) => {
    expect(getPose(drawing, progress)).toEqual({ angle, hand: 'flat' });
  });

  test('does not overshoot a key pose', () => {
    expectWithinRange(
      PROGRESS_SAMPLES.map(progress => getPose(drawing, progress).angle),
      [0, 90],
    );
  });
});

describe('getLoopProgress', () => {
  const values = Array.from({ length: 400 }, (_, frameIndex) => getLoopProgress(frameIndex));

  test('reaches the start and end poses', () => {
    expect([Math.min(...values), Math.max(...values)]).toEqual([0, 1]);
  });

  test('never jumps between consecutive frames', () => {
    expectWithinRange(
      values.slice(1).map((value, index) => value - values[index]),
      [-0.03, 0.03],
    );
  });
});
