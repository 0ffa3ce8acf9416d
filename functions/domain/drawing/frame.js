export const FRAME = { width: 400, height: 300 };

/** Maps scene points (y up) to frame points (y down). `origin` is where the scene's [0, 0] lands. */
export const createCameraTransform =
  ({ origin, scale }) =>
  ([x, y]) => [origin[0] + x * scale, origin[1] - y * scale];
