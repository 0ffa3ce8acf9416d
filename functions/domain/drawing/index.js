import { DRAWINGS } from './catalog/index.js';
import { FRAME } from './frame.js';
import { clampNumber } from './geometry.js';
import { drawBackground, drawForeground } from './scene.js';
import { formatSvg, toSvgElement } from './svg.js';

const CROP_MARGIN = 8;
const MIN_CROP_WIDTH = 230;

export const DRAWING_IDS = Object.keys(DRAWINGS);

/** A stored `drawingId` is client-written, so check it before drawing. */
export const hasDrawing = drawingId => DRAWING_IDS.includes(drawingId);

/**
 * Returns a drawing's SVG elements, back to front. `progress` runs from 0 (start pose) to 1 (end
 * pose). Without it, the result is the still: one pose over a silhouette of the start pose.
 */
export const getDrawingElements = (drawingId, { progress, language = 'en' } = {}) => {
  if (!hasDrawing(drawingId)) throw new RangeError(`Unknown drawingId: ${drawingId}`);
  const drawing = DRAWINGS[drawingId];
  const shapes = [...drawBackground(drawing), ...drawForeground(drawing, { progress, language })];
  return shapes.map(toSvgElement);
};

/** Returns the horizontal range of the frame that contains the start and end poses. */
export const getDrawingCrop = drawingId => {
  const xValues = [0, 1]
    .flatMap(progress => drawForeground(DRAWINGS[drawingId], { progress, language: 'en' }))
    .flatMap(shape => shape.path ?? [])
    .flatMap(segment => segment.points.map(([x]) => x));
  const minX = Math.min(...xValues) - CROP_MARGIN;
  const maxX = Math.max(...xValues) + CROP_MARGIN;
  const width = clampNumber(maxX - minX, MIN_CROP_WIDTH, FRAME.width);
  return { left: clampNumber((minX + maxX - width) / 2, 0, FRAME.width - width), width };
};

export const renderDrawingSvg = (drawingId, options) =>
  formatSvg(getDrawingElements(drawingId, options));
