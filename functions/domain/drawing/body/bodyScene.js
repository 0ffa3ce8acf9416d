import { drawSilhouette } from '../silhouette.js';
import { drawEquipment } from './equipment.js';
import { getFigureColors } from './figureColors.js';
import { drawFootCloseUp } from './footCloseUp.js';
import { drawFrontFigure } from './frontFigure.js';
import { drawFurniture } from './furniture.js';
import { drawSideFigure } from './sideFigure.js';
import { solveFrontSkeleton, solveSideSkeleton } from './skeleton.js';

const VIEWS = {
  side: { solveSkeleton: solveSideSkeleton, drawLayers: drawSideFigure },
  front: { solveSkeleton: solveFrontSkeleton, drawLayers: drawFrontFigure },
};

export const buildFigure = (drawing, pose) => {
  const { solveSkeleton, drawLayers } = VIEWS[drawing.view];
  const skeleton = solveSkeleton(pose);
  const colors = getFigureColors(drawing);
  return { skeleton, colors, layers: drawLayers(skeleton, drawing.character, colors) };
};

export const drawBodyScene = (drawing, { pose, startPose }) => {
  const { furniture = [], equipment = [], closeUp } = drawing;
  const { skeleton, colors, layers } = buildFigure(drawing, pose);
  const silhouette = startPose && buildFigure(drawing, startPose);
  return [
    ...furniture.flatMap(drawFurniture),
    ...(silhouette ? drawSilhouette(Object.values(silhouette.layers).flat()) : []),
    ...layers.farLimbs,
    ...layers.body,
    ...equipment.flatMap(item => drawEquipment(item, skeleton)),
    ...layers.nearArm,
    ...(closeUp
      ? drawFootCloseUp(closeUp, { skeleton, silhouetteSkeleton: silhouette?.skeleton, colors })
      : []),
  ];
};
