// Each pictogram is centered on the origin and fits in 150 by 90 units.
import { movePoint } from '../geometry.js';
import { PALETTE } from '../palette.js';
import { parsePath, traceEllipse, traceLine } from '../paths.js';
import { fillPath, outlinePath, strokePath } from '../shapes.js';

const SUN_CENTER = [-36, 0];
const SUN_RAY_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

const drawYellowShape = path => outlinePath(path, PALETTE.cloth, PALETTE.clothShade, 2);

export const PICTOGRAMS = {
  cup: [
    strokePath(parsePath('M26,10 C52,14 50,-22 22,-20'), PALETTE.red, 7),
    fillPath(
      parsePath('M-34,20 L30,20 C30,-20 24,-36 -2,-36 C-28,-36 -34,-20 -34,20 Z'),
      PALETTE.red,
    ),
    strokePath(
      parsePath('M-42,-39 L38,-39 M-12,28 C-20,36 -4,38 -12,46 M8,28 C0,36 16,38 8,46'),
      PALETTE.surfaceEdge,
      4,
    ),
  ],
  fruit: [
    fillPath(
      parsePath(
        'M-40,16 C-72,32 -76,-14 -54,-32 Q-47,-36 -40,-32 Q-33,-36 -26,-32 C-4,-14 -8,32 -40,16 Z',
      ),
      PALETTE.red,
    ),
    fillPath(parsePath('M-41,18 Q-42,40 -20,38 Q-22,20 -41,18 Z'), PALETTE.green),
    drawYellowShape(
      parsePath('M52,36 L60,36 L61,26 C82,-10 46,-44 2,-30 L0,-23 C30,-20 52,-4 53,26 Z'),
    ),
  ],
  heart: [fillPath(parsePath('M0,20 C-24,58 -78,12 0,-40 C78,12 24,58 0,20 Z'), PALETTE.red)],
  sunAndMoon: [
    drawYellowShape(traceEllipse(SUN_CENTER, 19)),
    strokePath(
      SUN_RAY_ANGLES.flatMap(angle =>
        traceLine([26, 33].map(distance => movePoint(SUN_CENTER, angle, distance))),
      ),
      PALETTE.clothShade,
      4,
    ),
    fillPath(
      parsePath('M44,28 C6,26 6,-28 44,-28 Q60,-27 68,-12 C42,-20 28,10 44,28 Z'),
      PALETTE.highlightShade,
    ),
  ],
};
