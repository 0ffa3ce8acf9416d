import fc from 'fast-check';
import { Refusal } from '../../../functions/domain/Refusal';
import { createLogQueue } from '../../../src/store/logQueue';

const createEntry = (clientId, pain = 4) => ({ log: { clientId, loggedAt: 1, pain } });

/** A phone and a server in memory. `network` is "up", "down" or "replyLost". */
const createWorld = () => {
  const files = new Map();
  const world = { files, network: 'up', signedInId: 'ruth', serverLogs: [], batchSizes: [] };
  const tombstones = new Set();
  const saveLog = ({ clientId, pain }) => {
    if (tombstones.has(clientId)) return { clientId, status: 'refused', reason: 'logDeleted' };
    if (pain > 10) return { clientId, status: 'refused', reason: 'logInvalid' };
    const key = `${world.signedInId}/${clientId}`;
    if (!world.serverLogs.includes(key)) world.serverLogs.push(key);
    return { clientId, status: 'saved' };
  };
  const actions = {
    'monitoring.uploadLogs': ({ logs }) => {
      world.batchSizes.push(logs.length);
      return { results: logs.map(saveLog) };
    },
    'monitoring.deleteLog': ({ clientId }) => {
      if (clientId === 'expired') throw new Refusal('logTooOldToDelete');
      tombstones.add(clientId);
      world.serverLogs = world.serverLogs.filter(key => key !== `${world.signedInId}/${clientId}`);
    },
  };
  world.onDeletionRefused = jest.fn();
  world.restart = async (userId = world.signedInId) => {
    const process = {};
    world.process = process;
    world.signedInId = userId;
    // The calls of a killed process never settle.
    const whileAlive =
      operation =>
      async (...parameters) =>
        world.process === process ? operation(...parameters) : new Promise(() => {});
    const store = createLogQueue({
      storage: {
        listKeys: whileAlive(prefix => [...files.keys()].filter(key => key.startsWith(prefix))),
        read: whileAlive(key => JSON.parse(files.get(key) ?? null)),
        write: whileAlive((key, value) => files.set(key, JSON.stringify(value))),
        remove: whileAlive(key => files.delete(key)),
      },
      callAction: whileAlive((name, input) => {
        const reply = world.network !== 'down' && actions[name](input);
        if (world.network !== 'up') throw new Refusal('unreachable');
        return reply;
      }),
      onSynced: () => {},
      onDeletionRefused: world.onDeletionRefused,
    });
    world.getQueue = store.getState;
    await world.getQueue().open(userId);
  };
  return world;
};

let world;
beforeEach(async () => {
  world = createWorld();
  await world.restart();
});

test('a refused deletion is reported once', async () => {
  await world.getQueue().deleteEntry('expired');
  await world.getQueue().flush();
  await world.getQueue().flush();
  expect(world.onDeletionRefused.mock.calls).toEqual([[new Refusal('logTooOldToDelete')]]);
});

test('four saves of one form and a lost reply make one log', async () => {
  await Promise.all([1, 2, 3, 4].map(() => world.getQueue().addEntry(createEntry('a', 8))));
  world.network = 'replyLost';
  await world.getQueue().flush();
  world.network = 'up';
  await world.getQueue().flush();
  expect(world.batchSizes).toEqual([1, 1]);
  expect(world.serverLogs).toEqual(['ruth/a']);
});

test('another user neither sees nor sends queued logs', async () => {
  await world.getQueue().addEntry(createEntry('a'));
  await world.restart('walter');
  await world.getQueue().flush();
  expect(world.getQueue().entries).toEqual([]);
  expect(world.serverLogs).toEqual([]);
});

test('a refused log is kept with its reason and blocks no other', async () => {
  await world.getQueue().addEntry(createEntry('invalid', 11));
  await world.getQueue().addEntry(createEntry('valid'));
  await world.getQueue().flush();
  expect(world.getQueue().entries).toMatchObject([{ status: 'refused', reason: 'logInvalid' }]);
  expect(world.serverLogs).toEqual(['ruth/valid']);
});

test('an unreadable entry stays in storage and blocks no other', async () => {
  world.files.set('log/ruth/corrupt', '{');
  await world.getQueue().addEntry(createEntry('a'));
  await world.getQueue().flush();
  expect([...world.files.keys()]).toEqual(['log/ruth/corrupt']);
});

test('120 logs upload in batches of at most 50', async () => {
  for (let index = 0; index < 120; index += 1)
    await world.getQueue().addEntry(createEntry(`log${index}`));
  await world.getQueue().flush();
  expect(world.batchSizes).toEqual([50, 50, 20]);
});

test('no sequence of saves, deletions, faults, restarts and sign-ins loses or doubles a log', async () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom('add', 'add', 'delete', 'flush', 'flush', 'restart', 'signIn'),
    network: fc.constantFrom('up', 'down', 'replyLost'),
    userId: fc.constantFrom('ruth', 'walter'),
    number: fc.nat(30),
  });
  const checkSteps = async steps => {
    world = createWorld();
    await world.restart();
    const expectedKeys = new Set();
    for (const [index, { type, network, userId, number }] of steps.entries()) {
      const ownKeys = [...expectedKeys].filter(key => key.startsWith(world.signedInId));
      world.network = network;
      if (type === 'add') {
        await world.getQueue().addEntry(createEntry(`log${index}`));
        expectedKeys.add(`${world.signedInId}/log${index}`);
      } else if (type === 'delete' && ownKeys.length > 0) {
        const key = ownKeys[number % ownKeys.length];
        await world.getQueue().deleteEntry(key.split('/')[1]);
        expectedKeys.delete(key);
      } else if (type === 'flush') {
        // Left running for `number` microtasks, so that the next step interrupts it.
        world.getQueue().flush();
        for (let tick = 0; tick < number; tick += 1) await Promise.resolve();
      } else if (type === 'restart') {
        await world.restart();
      } else if (type === 'signIn') {
        world.getQueue().close();
        world.signedInId = userId;
        await world.getQueue().open(userId);
      }
    }
    world.network = 'up';
    for (const userId of ['ruth', 'walter']) {
      await world.restart(userId);
      await world.getQueue().flush();
    }
    expect(world.serverLogs.sort()).toEqual([...expectedKeys].sort());
    expect(world.files.size).toBe(0);
  };
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { seed: 72, numRuns: 500 });
});
