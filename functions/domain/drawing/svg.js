import { FRAME } from './frame.js';

const VIEW_BOX = `0 0 ${FRAME.width} ${FRAME.height}`;

const roundCoordinate = value => Math.round(value * 10) / 10;

const formatPoint = ([x, y]) => `${roundCoordinate(x)} ${roundCoordinate(y)}`;

const formatPath = path =>
  path.map(({ command, points }) => command + points.map(formatPoint).join(' ')).join('');

/** Returns primitive SVG attributes, which React can compare between animation frames. */
export const toSvgElement = ({ path, fill, stroke, strokeWidth, text, position, fontSize }) => {
  if (path) return { d: formatPath(path), fill, stroke, strokeWidth: roundCoordinate(strokeWidth) };
  const [x, y] = position.map(roundCoordinate);
  return { text, x, y, fontSize: roundCoordinate(fontSize), fill };
};

const formatElement = ({ d, fill, stroke, strokeWidth, text, x, y, fontSize }) =>
  d
    ? `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`
    : `<text x="${x}" y="${y}" fill="${fill}" font-size="${fontSize}" font-family="Figtree" font-weight="bold" text-anchor="middle">${text}</text>`;

export const formatSvg = elements =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME.width}" height="${FRAME.height}" viewBox="${VIEW_BOX}">${elements.map(formatElement).join('')}</svg>`;
