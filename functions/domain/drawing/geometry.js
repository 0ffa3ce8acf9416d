// Points are [x, y] with y up. Angles are degrees, counterclockwise from the +x axis.

export const toRadians = degrees => (degrees * Math.PI) / 180;

export const toDegrees = radians => (radians * 180) / Math.PI;

export const clampNumber = (value, min, max) => Math.min(Math.max(value, min), max);

export const addVectors = (first, second) => first.map((value, axis) => value + second[axis]);

export const getDistance = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const getAngle = (from, to) => toDegrees(Math.atan2(to[1] - from[1], to[0] - from[0]));

export const movePoint = ([x, y], angle, distance) => [
  x + distance * Math.cos(toRadians(angle)),
  y + distance * Math.sin(toRadians(angle)),
];

export const interpolatePoint = (from, to, fraction) =>
  from.map((value, axis) => value + (to[axis] - value) * fraction);

export const mirrorPoint = ([x, y]) => [-x, y];

/** Returns a function that scales a point, rotates it by `angle` and translates it to `origin`. */
export const createTransform = (origin, angle = 0, scale = 1) => {
  const [cosine, sine] = movePoint([0, 0], angle, scale);
  return ([x, y]) => [origin[0] + x * cosine - y * sine, origin[1] + x * sine + y * cosine];
};
