import fc from 'fast-check';
import { ALL_ACTIONS, getOutcome, prepareAction } from '../../support/actions.js';

const SEED = 20270108;
const MAX_PATH_COUNT = 12;
// Missing, mistyped and oversized: tried on every field.
const COMMON_VALUES = [undefined, null, { toString: 1 }, 'x'.repeat(1_100_000)];
// A seeded sample of these is tried on each field.
const ODD_VALUES = [
  '',
  ' ',
  '../users/x',
  '__proto__',
  'constructor',
  '\ud83d',
  '\u0000',
  '0000-01-01',
  '9999-12-31',
  -1,
  0.5,
  1e308,
  true,
  [],
  [null],
  [[1]],
  {},
];

const listPaths = value =>
  Object.entries(typeof value === 'object' && value ? value : {})
    .slice(0, Array.isArray(value) ? 1 : undefined)
    .flatMap(([key, child]) => [[key], ...listPaths(child).map(path => [key, ...path])]);

const replaceAtPath = (input, [key, ...restPath], replacement) => {
  if (key === undefined) return replacement;
  const copy = Array.isArray(input) ? [...input] : { ...input };
  return Object.assign(copy, { [key]: replaceAtPath(input[key], restPath, replacement) });
};

const createCases = input => {
  const allPaths = [[], ...listPaths(input)];
  const length = Math.min(allPaths.length, MAX_PATH_COUNT);
  const [paths] = fc.sample(fc.subarray(allPaths, { minLength: length, maxLength: length }), {
    seed: SEED,
    numRuns: 1,
  });
  const oddValueLists = fc.sample(fc.shuffledSubarray(ODD_VALUES, { minLength: 3, maxLength: 3 }), {
    seed: SEED + allPaths.flat().join().length,
    numRuns: length,
  });
  return paths.flatMap((path, index) =>
    [...COMMON_VALUES, ...oddValueLists[index]].map(value => ({ path, value })),
  );
};

test.each(ALL_ACTIONS)('%s never crashes on invalid input', async (name, { roles }) => {
  const { clinic, caller, input } = await prepareAction(name, roles[0]);
  const crashes = [];
  for (const { path, value } of createCases(input)) {
    await getOutcome(clinic.call(caller, name, replaceAtPath(input, path, value))).catch(error =>
      crashes.push(
        `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}: ${error.message.slice(0, 200)}`,
      ),
    );
  }
  expect(crashes).toEqual([]);
});
