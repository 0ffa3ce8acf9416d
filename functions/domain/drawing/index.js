import { DRAWINGS } from './catalog/index.js';
import { drawScene } from './scene.js';
import { formatSvg, toSvgElement } from './svg.js';

export const DRAWING_IDS = Object.keys(DRAWINGS);

/**
 * Returns a drawing's SVG elements, back to front. `progress` runs from 0 (start pose) to 1 (end
 * pose). Without it, the result is the still: one pose over a silhouette of the start pose.
 */
export const getDrawingElements = (drawingId, { progress, language = 'en' } = {}) => {
  if (!DRAWING_IDS.includes(drawingId)) throw new RangeError(`Unknown drawingId: ${drawingId}`);
  return drawScene(DRAWINGS[drawingId], { progress, language }).map(toSvgElement);
};

export const renderDrawingSvg = (drawingId, options) =>
  formatSvg(getDrawingElements(drawingId, options));
