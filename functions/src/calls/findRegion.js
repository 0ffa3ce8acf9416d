import { createRequire } from 'node:module';
import { geoContains } from 'd3-geo';
import { feature } from 'topojson-client';
import { STATE_CODES, US_STATES } from '../../domain/regions.js';

const BORDER_MARGIN_METERS = 2000;
const SUGGESTION_RADIUS_METERS = 15_000;
const MAX_SUGGESTION_COUNT = 4;
const METERS_PER_DEGREE = 111_195;

// The outlines do not distinguish a coast from a national border, so in the states that touch
// Canada or Mexico the whole outline counts as a border.
const NATIONAL_BORDER_STATES = 'AK AZ CA ID ME MI MN MT ND NH NM NY TX VT WA'.split(' ');

const topology = createRequire(import.meta.url)('us-atlas/states-10m.json');

const STATE_OUTLINES = feature(topology, topology.objects.states).features.map(
  ({ id, geometry }) => ({
    code: STATE_CODES.find(code => US_STATES[code].fips === id),
    geometry,
    rings: geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
  }),
);

const getOriginDistanceToSegment = ([startX, startY], [endX, endY]) => {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = squaredLength > 0 ? -(startX * deltaX + startY * deltaY) / squaredLength : 0;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
};

// A flat projection centered on the position is accurate over the few kilometers that matter.
const getMetersToRing = (ring, { latitude, longitude }) => {
  const longitudeScale = Math.cos((latitude * Math.PI) / 180);
  const points = ring.map(([x, y]) => [(x - longitude) * longitudeScale, y - latitude]);
  const distances = points
    .slice(1)
    .map((point, index) => getOriginDistanceToSegment(points[index], point));
  return Math.min(...distances) * METERS_PER_DEGREE;
};

/**
 * Returns `region`, the state that certainly contains `position`, or null if the patient must be
 * asked. In that case `nearbyRegions` lists the likely answers, best first.
 */
export const findRegion = position => {
  const marginMeters = BORDER_MARGIN_METERS + position.accuracy;
  const states = STATE_OUTLINES.map(state => ({
    ...state,
    outlineMeters: Math.min(...state.rings.map(ring => getMetersToRing(ring, position))),
  })).sort((first, second) => first.outlineMeters - second.outlineMeters);

  const containingState = states.find(({ geometry }) =>
    geoContains(geometry, [position.longitude, position.latitude]),
  );
  const isNearBorder = states.some(
    state =>
      state.outlineMeters <= marginMeters &&
      (state !== containingState || NATIONAL_BORDER_STATES.includes(state.code)),
  );
  if (containingState && !isNearBorder) return { region: containingState.code, nearbyRegions: [] };

  // A position inside no outline may be on an island that the outlines omit, so it is asked too.
  const nearbyStates = states.filter(
    state => state.outlineMeters <= marginMeters + SUGGESTION_RADIUS_METERS,
  );
  const likelyStates = [...new Set([containingState, ...nearbyStates])].filter(Boolean);
  return {
    region: null,
    nearbyRegions: likelyStates.slice(0, MAX_SUGGESTION_COUNT).map(state => state.code),
  };
};
