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
  const sampleLoop = drawingId =>
    Array.from({ length: 400 }, (_, frameIndex) => getLoopProgress(drawingId, frameIndex));
  const getChanges = values => values.slice(1).map((value, index) => value - values[index]);

  test('a movement reaches its start and end poses', () => {
    expect(sampleLoop('heel-slides')).toEqual(expect.arrayContaining([0, 1]));
  });

  test('a movement never jumps between consecutive frames', () => {
    expectWithinRange(getChanges(sampleLoop('heel-slides')), [-0.03, 0.03]);
  });

  test('a word card restarts instead of playing backward', () => {
    const decreases = getChanges(sampleLoop('paced-speech')).filter(change => change < 0);
    expect(new Set(decreases)).toEqual(new Set([-1]));
  });
});
