import { findRegion } from '../../../functions/src/calls/findRegion.js';

test.each([
  ['Albany', 42.65, -73.75, 'NY'],
  ['Columbus', 39.96, -83, 'OH'],
  ['Miami Beach, on the coast', 25.79, -80.13, 'FL'],
  ['Honolulu', 21.31, -157.85, 'HI'],
  ['Anchorage', 61.2, -149.8, 'AK'],
  ['San Juan', 18.4, -66.06, 'PR'],
])('decides the state of %s', (_name, latitude, longitude, expectedRegion) => {
  expect(findRegion({ latitude, longitude, accuracy: 20 }).region).toBe(expectedRegion);
});

test.each([
  ['downtown Cincinnati', 39.0975, -84.5125, ['OH', 'KY']],
  ['Windsor, Ontario', 42.3149, -83.0364, ['MI']],
  ['downtown Detroit', 42.3297, -83.0425, ['MI']],
  ['downtown El Paso', 31.76, -106.49, ['TX', 'NM']],
  ['London', 51.5, 0, []],
])('asks the patient in %s', (_name, latitude, longitude, nearbyRegions) => {
  expect(findRegion({ latitude, longitude, accuracy: 20 })).toEqual({
    region: null,
    nearbyRegions,
  });
});

test('asks when the fix’s accuracy reaches a border, suggesting the containing state first', () => {
  const { region, nearbyRegions } = findRegion({
    latitude: 39.96,
    longitude: -83,
    accuracy: 200_000,
  });
  expect(region).toBeNull();
  expect(nearbyRegions[0]).toBe('OH');
});
