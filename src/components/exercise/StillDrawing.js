import { memo } from 'react';
import { getDrawingElements } from '../../../functions/domain/drawing';
import DrawingCanvas from './DrawingCanvas';

const StillDrawing = ({ drawingId, language, progress, crop }) => (
  <DrawingCanvas elements={getDrawingElements(drawingId, { progress, language })} crop={crop} />
);

export default memo(StillDrawing);
