import {
  DRAWING_IDS,
  getDrawingCrop,
  hasDrawing,
  renderDrawingSvg,
} from '../../../functions/domain/drawing';
import { DRAWINGS } from '../../../functions/domain/drawing/catalog';
import { FRAME } from '../../../functions/domain/drawing/frame';
import { drawForeground } from '../../../functions/domain/drawing/scene';
import { STARTER_EXERCISES } from '../../../functions/domain/library';
import { expectWithinRange, getOutlinePoints } from './sampling';

const getCoordinates = (drawingId, progressValues) => {
  const points = progressValues.flatMap(progress =>
    getOutlinePoints(drawForeground(DRAWINGS[drawingId], { progress, language: 'en' })),
  );
  return {
    xValues: points.map(([x]) => Math.round(x)),
    yValues: points.map(([, y]) => Math.round(y)),
  };
};

test('each starter exercise has its own drawing', () => {
  expect(STARTER_EXERCISES.map(({ drawingId }) => drawingId).sort()).toEqual(
    [...DRAWING_IDS].sort(),
  );
});

test('no two stills are equal', () => {
  expect(new Set(DRAWING_IDS.map(drawingId => renderDrawingSvg(drawingId))).size).toBe(
    DRAWING_IDS.length,
  );
});

test.each([
  ['en', '>cup<'],
  ['es', '>taza<'],
])('a word card in %s contains %s', (language, expectedText) => {
  expect(renderDrawingSvg('naming-objects', { language })).toContain(expectedText);
});

test.each([null, 'cartwheel', 'constructor'])('hasDrawing is false for %s', drawingId => {
  expect(hasDrawing(drawingId)).toBe(false);
});

test('rendering an unknown drawingId throws an error that names it', () => {
  expect(() => renderDrawingSvg('cartwheel')).toThrow('Unknown drawingId: cartwheel');
});

describe.each(DRAWING_IDS)('%s', drawingId => {
  test('stays inside the frame', () => {
    const { xValues, yValues } = getCoordinates(drawingId, [0, 0.25, 0.5, 0.75, 1]);
    expectWithinRange(xValues, [0, FRAME.width]);
    expectWithinRange(yValues, [0, FRAME.height]);
  });

  test('has a crop that contains its start and end poses', () => {
    const { left, width } = getDrawingCrop(drawingId);
    expectWithinRange(getCoordinates(drawingId, [0, 1]).xValues, [left, left + width]);
  });

  test('has different start and end poses', () => {
    expect(renderDrawingSvg(drawingId, { progress: 0 })).not.toBe(
      renderDrawingSvg(drawingId, { progress: 1 }),
    );
  });

  test.each(['en', 'es'])('has no missing value in its SVG in %s', language => {
    expect(renderDrawingSvg(drawingId, { language })).not.toMatch(/NaN|undefined/);
  });
});
