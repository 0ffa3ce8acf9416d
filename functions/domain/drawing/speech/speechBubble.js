// The origin is the center of the bubble. A pose's `speechProgress` runs from 0 to 1.
import { addVectors, createTransform } from '../geometry.js';
import { PALETTE } from '../palette.js';
import { parsePath, traceEllipse, traceLine, traceRectangle } from '../paths.js';
import { drawText, fillPath, outlinePath, transformShapes } from '../shapes.js';
import { PICTOGRAMS } from './pictograms.js';

const BUBBLE = parsePath(
  'M-72,-92 L72,-92 Q92,-92 92,-72 L92,72 Q92,92 72,92 L-72,92 Q-92,92 -92,72 L-92,-28 L-118,-56 L-92,-54 L-92,-72 Q-92,-92 -72,-92 Z',
);
const WAVEFORMS = {
  steady: [26, 30, 26, 30, 26, 30, 26, 30, 26],
  swelling: [5, 7, 5, 7, 12, 24, 34, 26, 12],
};
const NOTE_COUNT = 4;
const ROW_HEIGHT = 54;

const getActiveIndex = (count, speechProgress) =>
  Math.min(count - 1, Math.floor(speechProgress * count));

const getProgressColor = (index, count, speechProgress) =>
  index <= getActiveIndex(count, speechProgress) ? PALETTE.highlightShade : PALETTE.startPose;

const drawCaption = text => drawText(text, [0, -56], 32, PALETTE.ink);

const drawPicture = ({ pictogram, text }, speechProgress) => [
  ...transformShapes(PICTOGRAMS[pictogram], createTransform([0, 30])),
  drawCaption(text),
  fillPath(traceRectangle([-60, -77], [60, -72], 2.5), PALETTE.startPose),
  fillPath(
    traceRectangle([-60, -77], [-54 + 114 * speechProgress, -72], 2.5),
    PALETTE.highlightShade,
  ),
];

const drawWaveform = ({ waveform, text }, speechProgress) => [
  ...WAVEFORMS[waveform].map((height, index, heights) => {
    const left = -68 + index * 16;
    return fillPath(
      traceRectangle([left, 28 - height], [left + 9, 28 + height], 4.5),
      getProgressColor(index, heights.length, speechProgress),
    );
  }),
  drawCaption(text),
];

const drawRisingNotes = ({ text }, speechProgress) => [
  ...Array.from({ length: NOTE_COUNT }, (_, index) => {
    const center = [-56 + index * 36, -8 + index * 17];
    const stem = traceLine([addVectors(center, [9, 0]), addVectors(center, [9, 34])]);
    const color = getProgressColor(index, NOTE_COUNT, speechProgress);
    return outlinePath([...traceEllipse(center, 9, 6.5), ...stem], color, color, 4);
  }),
  drawCaption(text),
];

const drawRows = ({ text: rows }, speechProgress) =>
  rows.flatMap((text, index) => {
    const centerY = ((rows.length - 1) / 2 - index) * ROW_HEIGHT;
    const isActive = index === getActiveIndex(rows.length, speechProgress);
    return [
      fillPath(
        traceRectangle([-72, centerY - 23], [72, centerY + 23], 16),
        isActive ? PALETTE.highlightShade : PALETTE.background,
      ),
      drawText(text, [0, centerY - 10], 34, isActive ? PALETTE.white : PALETTE.ink),
    ];
  });

const CONTENT_RENDERERS = {
  notes: drawRisingNotes,
  picture: drawPicture,
  rows: drawRows,
  waveform: drawWaveform,
};

export const drawSpeechBubble = (bubble, speechProgress, language) => [
  outlinePath(BUBBLE, PALETTE.white, PALETTE.accent, 2.5),
  ...CONTENT_RENDERERS[bubble.type]({ ...bubble, text: bubble.text[language] }, speechProgress),
];
