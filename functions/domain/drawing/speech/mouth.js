// The origin is the middle of the closed lips.
import { addVectors, interpolatePoint } from '../geometry.js';
import { PALETTE } from '../palette.js';
import { traceCapsule, traceLine } from '../paths.js';
import { fillPath, outlinePath, strokePath } from '../shapes.js';

const MAX_TEETH_HEIGHT = 7;

/** Traces the area between two curves that join the mouth's corners through `top` and `bottom`. */
const traceLens = ({ mouthWidth, smile, roundness }, top, bottom, margin = 0) => {
  const cornerX = mouthWidth / 2 + margin;
  const traceEdge = (middleY, direction) => {
    // A cubic's midpoint lies three quarters of the way from its ends to its handles.
    const handleY = smile + (middleY - smile) / 0.75;
    const handleX = direction * cornerX * roundness;
    return {
      command: 'C',
      points: [
        [-handleX, handleY],
        [handleX, handleY],
        [direction * cornerX, smile],
      ],
    };
  };
  return [{ command: 'M', points: [[-cornerX, smile]] }, traceEdge(bottom, 1), traceEdge(top, -1)];
};

const drawTongue = ({ tongueTip, opening }) => {
  const root = [tongueTip[0] * 0.25, -opening * 0.4];
  const tip = addVectors([0, root[1]], tongueTip);
  return [
    outlinePath(traceCapsule(root, tip, [11, 11]), PALETTE.tongue, PALETTE.tongueShade, 1.2),
    strokePath(traceLine([root, interpolatePoint(root, tip, 0.85)]), PALETTE.tongueShade, 1.4),
  ];
};

export const drawMouth = (pose, character) => {
  const { opening, lipThickness } = pose;
  const top = opening * 0.25;
  const bottom = -opening * 0.75;
  const teethHeight = Math.min(MAX_TEETH_HEIGHT, opening * 0.5) * pose.teeth;
  return [
    fillPath(
      traceLens(pose, top + lipThickness, bottom - lipThickness * 1.2, lipThickness * 0.8),
      character.lips,
    ),
    outlinePath(traceLens(pose, top, bottom), PALETTE.mouth, PALETTE.mouth, 1.4),
    fillPath(traceLens(pose, top, top - teethHeight), PALETTE.white),
    ...(pose.tongueTip
      ? drawTongue(pose)
      : [fillPath(traceLens(pose, bottom + opening * 0.28, bottom), PALETTE.tongueShade)]),
  ];
};
