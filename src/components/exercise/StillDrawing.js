import { memo } from 'react';
import { getDrawingElements } from '../../../functions/domain/drawing';
import { memoizeFunction } from '../../utils/memoizeFunction';
import DrawingCanvas from './DrawingCanvas';

// Shared between instances, because a list recycles its rows while it scrolls.
const getElements = memoizeFunction((drawingId, language, progress) =>
  getDrawingElements(drawingId, { progress, language }),
);

const StillDrawing = ({ drawingId, language, progress, crop }) => (
  <DrawingCanvas elements={getElements(drawingId, language, progress)} crop={crop} />
);

export default memo(StillDrawing);
