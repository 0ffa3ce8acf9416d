import { createTransform } from '../geometry.js';
import { PALETTE } from '../palette.js';
import { parsePath, traceEllipse } from '../paths.js';
import { fillPath, outlinePath, strokePath, transformShapes } from '../shapes.js';
import { drawFace } from './face.js';
import { drawMouth } from './mouth.js';
import { drawSpeechBubble } from './speechBubble.js';

const BUBBLE_CENTER = [190, 14];
const CLOSE_UP_CENTER = [-117, 52];
const NECK = parsePath('M-28,-50 Q-26,-92 -34,-98 L-40,-126 L40,-126 L34,-98 Q26,-92 28,-50 Z');
const SHOULDERS = parsePath(
  'M-96,-136 C-90,-106 -58,-104 -31,-93 C-26,-122 26,-122 31,-93 C58,-104 90,-106 96,-136 Z',
);
const GLASS = parsePath('M104,-52 L110,-134 L158,-134 L164,-52 Z');
const WATER = parsePath('M109,-90 L112,-132 L156,-132 L159,-90 Z');
const STRAW = parsePath('M2,-45 L110,-36 Q122,-35 124,-48 L132,-116');
const AIR_BUBBLES = [
  { x: 120, y: -124, radius: 4 },
  { x: 143, y: -122, radius: 5.5 },
  { x: 149, y: -106, radius: 4 },
  { x: 118, y: -104, radius: 5 },
  { x: 140, y: -96, radius: 6 },
];

const drawStrawAndGlass = speechProgress => [
  outlinePath(GLASS, PALETTE.white, PALETTE.metal, 2),
  fillPath(WATER, PALETTE.accent),
  strokePath(STRAW, PALETTE.red, 6),
  outlinePath(
    AIR_BUBBLES.flatMap(({ x, y, radius }) =>
      traceEllipse([x, y + 20 * speechProgress], radius * (0.4 + 0.6 * speechProgress)),
    ),
    PALETTE.white,
    PALETTE.highlightShade,
    1.2,
  ),
];

/** A mouth has no useful silhouette, so the still shows its start shape beside the face. */
const drawMouthCloseUp = (pose, character) =>
  transformShapes(
    [
      outlinePath(traceEllipse([0, -2], 42), character.skin, PALETTE.accent, 2.5),
      ...drawMouth(pose, character),
    ],
    createTransform(CLOSE_UP_CENTER),
  );

export const drawSpeechScene = (drawing, { pose, startPose, language }) => {
  const { character, bubble, hasStraw, hasMouthCloseUp } = drawing;
  return [
    fillPath(NECK, character.skinShade),
    fillPath(SHOULDERS, character.shirt),
    ...drawFace(pose, character),
    ...(hasStraw ? drawStrawAndGlass(pose.speechProgress) : []),
    ...(hasMouthCloseUp && startPose ? drawMouthCloseUp(startPose, character) : []),
    ...(bubble
      ? transformShapes(
          drawSpeechBubble(bubble, pose.speechProgress, language),
          createTransform(BUBBLE_CENTER),
        )
      : []),
  ];
};
