// A shape is { path, fill, stroke, strokeWidth } or { text, position, fontSize, fill }.
import { transformPath } from './paths.js';

export const outlinePath = (path, fill, stroke, strokeWidth) => ({
  path,
  fill,
  stroke,
  strokeWidth,
});

export const fillPath = (path, fill) => outlinePath(path, fill, 'none', 0);

export const strokePath = (path, stroke, strokeWidth) =>
  outlinePath(path, 'none', stroke, strokeWidth);

/** Fills `path` and a margin around it. */
export const inflatePath = (path, color, margin) => outlinePath(path, color, color, margin * 2);

/** `position` is the middle of the text's baseline. */
export const drawText = (text, position, fontSize, fill) => ({ text, position, fontSize, fill });

/** `scale` is the scale of `transform`, and applies to stroke widths and font sizes. */
export const transformShapes = (shapes, transform, scale = 1) =>
  shapes.map(shape =>
    shape.path
      ? {
          ...shape,
          path: transformPath(shape.path, transform),
          strokeWidth: shape.strokeWidth * scale,
        }
      : { ...shape, position: transform(shape.position), fontSize: shape.fontSize * scale },
  );
