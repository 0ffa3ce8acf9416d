import { createCameraTransform, FRAME } from '../frame.js';
import { PALETTE } from '../palette.js';
import { traceEllipse, traceRectangle } from '../paths.js';
import { fillPath } from '../shapes.js';

const FLOOR_DEPTH = 20;
const BASEBOARD_HEIGHT = 14;

const drawWall = ([left, floorY]) => [
  fillPath(traceRectangle([left, 0], [FRAME.width, floorY]), PALETTE.wall),
  fillPath(traceRectangle([left, floorY - BASEBOARD_HEIGHT], [FRAME.width, floorY]), PALETTE.mat),
  fillPath(traceRectangle([left, 0], [left + 5, floorY]), PALETTE.matShade),
];

/** Draws, in frame units, the floor and an optional wall whose face is at the scene's `wallX`. */
export const drawRoom = ({ camera, wallX }) => {
  const [, floorY] = camera.origin;
  return [
    fillPath(traceRectangle([0, floorY - FLOOR_DEPTH], [FRAME.width, FRAME.height]), PALETTE.floor),
    fillPath(traceEllipse([FRAME.width / 2, floorY], 140, 9), PALETTE.shadow),
    ...(wallX ? drawWall(createCameraTransform(camera)([wallX, 0])) : []),
  ];
};
