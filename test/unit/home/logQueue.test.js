import fc from 'fast-check';
import { Refusal } from '../../../functions/domain/Refusal';
import { createLogQueue } from '../../../src/store/logQueue';

const createEntry = (clientId, pain = 4) => ({ log: { clientId, loggedAt: 1, pain } });

/** A phone and a server in memory. `network` is "up", "down" or "replyLost". */
const createFixture = () => {
  const files = new Map();
  const fixture = { files, network: 'up', signedInId: 'ruth', serverLogs: [], batchSizes: [] };
  const tombstones = new Set();
  const saveLog = ({ clientId, pain }) => {
    if (tombstones.has(clientId)) return { clientId, status: 'refused', reason: 'logDeleted' };
    if (pain > 10) return { clientId, status: 'refused', reason: 'logInvalid' };
    const key = `${fixture.signedInId}/${clientId}`;
    if (!fixture.serverLogs.includes(key)) fixture.serverLogs.push(key);
    return { clientId, status: 'saved' };
  };
  const actions = {
    'monitoring.uploadLogs': ({ logs }) => {
      fixture.batchSizes.push(logs.length);
      return { results: logs.map(saveLog) };
    },
    'monitoring.deleteLog': ({ clientId }) => {
      if (clientId === 'expired') throw new Refusal('logTooOldToDelete');
      tombstones.add(clientId);
      fixture.serverLogs = fixture.serverLogs.filter(
        key => key !== `${fixture.signedInId}/${clientId}`,
      );
    },
  };
  fixture.onDeletionRefused = jest.fn();
  fixture.restart = async (userId = fixture.signedInId) => {
    const process = {};
    fixture.process = process;
    fixture.signedInId = userId;
    // The calls of a killed process never settle.
    const bindToProcess =
      operation =>
      async (...parameters) =>
        fixture.process === process ? operation(...parameters) : new Promise(() => {});
    const store = createLogQueue({
      storage: {
        listKeys: bindToProcess(prefix => [...files.keys()].filter(key => key.startsWith(prefix))),
        read: bindToProcess(key => JSON.parse(files.get(key) ?? null)),
        write: bindToProcess((key, value) => files.set(key, JSON.stringify(value))),
        remove: bindToProcess(key => files.delete(key)),
      },
      callAction: bindToProcess((name, input) => {
        const reply = fixture.network !== 'down' && actions[name](input);
        if (fixture.network !== 'up') throw new Refusal('unreachable');
        return reply;
      }),
      onSynced: () => {},
      onDeletionRefused: fixture.onDeletionRefused,
    });
    fixture.getQueue = store.getState;
    await fixture.getQueue().open(userId);
  };
  return fixture;
};

let fixture;
beforeEach(async () => {
  fixture = createFixture();
  await fixture.restart();
});

test('a refused deletion is reported once', async () => {
  await fixture.getQueue().deleteEntry('expired');
  await fixture.getQueue().flush();
  await fixture.getQueue().flush();
  expect(fixture.onDeletionRefused.mock.calls).toEqual([[new Refusal('logTooOldToDelete')]]);
});

test('four saves of one form and a lost reply make one log', async () => {
  await Promise.all([1, 2, 3, 4].map(() => fixture.getQueue().addEntry(createEntry('a', 8))));
  fixture.network = 'replyLost';
  await fixture.getQueue().flush();
  fixture.network = 'up';
  await fixture.getQueue().flush();
  expect(fixture.batchSizes).toEqual([1, 1]);
  expect(fixture.serverLogs).toEqual(['ruth/a']);
});

test('another user neither sees nor sends queued logs', async () => {
  await fixture.getQueue().addEntry(createEntry('a'));
  await fixture.restart('walter');
  await fixture.getQueue().flush();
  expect(fixture.getQueue().entries).toEqual([]);
  expect(fixture.serverLogs).toEqual([]);
});

test('a refused log is kept with its reason and blocks no other', async () => {
  await fixture.getQueue().addEntry(createEntry('invalid', 11));
  await fixture.getQueue().addEntry(createEntry('valid'));
  await fixture.getQueue().flush();
  expect(fixture.getQueue().entries).toMatchObject([{ status: 'refused', reason: 'logInvalid' }]);
  expect(fixture.serverLogs).toEqual(['ruth/valid']);
});

test('an unreadable entry stays in storage and blocks no other', async () => {
  fixture.files.set('log/ruth/corrupt', '{');
  await fixture.getQueue().addEntry(createEntry('a'));
  await fixture.getQueue().flush();
  expect([...fixture.files.keys()]).toEqual(['log/ruth/corrupt']);
});

test('120 logs upload in batches of at most 50', async () => {
  for (let index = 0; index < 120; index += 1)
    await fixture.getQueue().addEntry(createEntry(`log${index}`));
  await fixture.getQueue().flush();
  expect(fixture.batchSizes).toEqual([50, 50, 20]);
});

test('no sequence of saves, deletions, faults, restarts and sign-ins loses or doubles a log', async () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom('add', 'add', 'delete', 'flush', 'flush', 'restart', 'signIn'),
    network: fc.constantFrom('up', 'down', 'replyLost'),
    userId: fc.constantFrom('ruth', 'walter'),
    number: fc.nat(30),
  });
  const checkSteps = async steps => {
    fixture = createFixture();
    await fixture.restart();
    const expectedKeys = new Set();
    for (const [index, { type, network, userId, number }] of steps.entries()) {
      const ownKeys = [...expectedKeys].filter(key => key.startsWith(fixture.signedInId));
      fixture.network = network;
      if (type === 'add') {
        await fixture.getQueue().addEntry(createEntry(`log${index}`));
        expectedKeys.add(`${fixture.signedInId}/log${index}`);
      } else if (type === 'delete' && ownKeys.length > 0) {
        const key = ownKeys[number % ownKeys.length];
        await fixture.getQueue().deleteEntry(key.split('/')[1]);
        expectedKeys.delete(key);
      } else if (type === 'flush') {
        // Left running for `number` microtasks, so that the next step interrupts it.
        fixture.getQueue().flush();
        for (let tick = 0; tick < number; tick += 1) await Promise.resolve();
      } else if (type === 'restart') {
        await fixture.restart();
      } else if (type === 'signIn') {
        fixture.getQueue().close();
        fixture.signedInId = userId;
        await fixture.getQueue().open(userId);
      }
    }
    fixture.network = 'up';
    for (const userId of ['ruth', 'walter']) {
      await fixture.restart(userId);
      await fixture.getQueue().flush();
    }
    expect(fixture.serverLogs.sort()).toEqual([...expectedKeys].sort());
    expect(fixture.files.size).toBe(0);
  };
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { seed: 72, numRuns: 500 });
});
