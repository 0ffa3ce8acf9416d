import { drawArrow } from './arrow.js';
import { drawBodyScene } from './body/bodyScene.js';
import { createCameraTransform, FRAME } from './frame.js';
import { drawHandScene } from './hand/handScene.js';
import { getPose } from './keyPoses.js';
import { PALETTE } from './palette.js';
import { traceEllipse, traceRectangle } from './paths.js';
import { fillPath, transformShapes } from './shapes.js';
import { drawSpeechScene } from './speech/speechScene.js';

const SCENE_RENDERERS = { body: drawBodyScene, hand: drawHandScene, speech: drawSpeechScene };
const FLOOR_DEPTH = 20;

const drawBackground = ({ kind, camera }) => {
  const corner = [FRAME.width, FRAME.height];
  const wall = [
    fillPath(traceRectangle([0, 0], corner), PALETTE.background),
    fillPath(traceEllipse([FRAME.width / 2, FRAME.height / 2], 138), PALETTE.spotlight),
  ];
  if (kind !== 'body') return wall;
  return [
    ...wall,
    fillPath(traceRectangle([0, camera.origin[1] - FLOOR_DEPTH], corner), PALETTE.floor),
  ];
};

/** Returns shapes in frame units, back to front. Without `progress`, draws the still. */
export const drawScene = (drawing, { progress, language }) => {
  const { kind, camera, arrows = [], stillProgress = 1 } = drawing;
  const toFrame = createCameraTransform(camera);
  const isStill = progress === undefined;
  const subject = SCENE_RENDERERS[kind](drawing, {
    pose: getPose(drawing, isStill ? stillProgress : progress),
    silhouettePose: isStill ? getPose(drawing, 0) : null,
    language,
  });
  return [
    ...drawBackground(drawing),
    ...transformShapes(subject, toFrame, camera.scale),
    ...arrows.flatMap(arrow => drawArrow(arrow, toFrame)),
  ];
};
