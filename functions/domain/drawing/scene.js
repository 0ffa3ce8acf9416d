import { drawArrow } from './arrow.js';
import { drawBodyScene } from './body/bodyScene.js';
import { drawRoom } from './body/room.js';
import { createCameraTransform, FRAME } from './frame.js';
import { drawHandScene } from './hand/handScene.js';
import { getPose } from './keyPoses.js';
import { PALETTE } from './palette.js';
import { traceEllipse, traceRectangle } from './paths.js';
import { fillPath, transformShapes } from './shapes.js';
import { drawSpeechScene } from './speech/speechScene.js';

const SCENE_RENDERERS = { body: drawBodyScene, hand: drawHandScene, speech: drawSpeechScene };
const SPOTLIGHT_RADIUS = 138;

export const drawBackground = drawing => [
  fillPath(traceRectangle([0, 0], [FRAME.width, FRAME.height]), PALETTE.background),
  fillPath(traceEllipse([FRAME.width / 2, FRAME.height / 2], SPOTLIGHT_RADIUS), PALETTE.spotlight),
  ...(drawing.kind === 'body' ? drawRoom(drawing) : []),
];

/** Returns shapes in frame units, back to front. Without `progress`, draws the still. */
export const drawForeground = (drawing, { progress, language }) => {
  const { kind, camera, arrows = [], stillProgress = 1 } = drawing;
  const toFrame = createCameraTransform(camera);
  const isStill = progress === undefined;
  const subject = SCENE_RENDERERS[kind](drawing, {
    pose: getPose(drawing, isStill ? stillProgress : progress),
    // Only the still shows where the movement began.
    startPose: isStill ? getPose(drawing, 0) : null,
    language,
  });
  return [
    ...transformShapes(subject, toFrame, camera.scale),
    ...arrows.flatMap(arrow => drawArrow(arrow, toFrame)),
  ];
};
