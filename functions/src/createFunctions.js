import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { Refusal } from '../domain/Refusal.js';
import { AREAS } from './areas.js';
import { createContext } from './core/context.js';
import { assertActionDefinition } from './core/definitions.js';
import { toHttpsError, toRefusal } from './core/errors.js';
import { runGuardedAction } from './core/guard.js';
import { runInBatch } from './core/store.js';

const SWEEP_TIMEOUT_SECONDS = 1800;

const createCallable = (areaName, area, getServices) => {
  const actions = new Map(Object.entries(area.actions));
  actions.forEach((action, name) => assertActionDefinition(`${areaName}.${name}`, action));
  return onCall(area.callableOptions ?? {}, async ({ data, auth }) => {
    try {
      const action = actions.get(data?.action);
      if (!action) throw new Refusal('notFound');
      return await runGuardedAction(getServices(), {
        name: `${areaName}.${data.action}`,
        action,
        login: auth?.token ?? null,
        rawInput: data.input ?? {},
      });
    } catch (error) {
      throw toHttpsError(toRefusal(areaName, error));
    }
  });
};

const createSweep = (name, sweep, getServices) =>
  onSchedule({ schedule: sweep.schedule, timeoutSeconds: SWEEP_TIMEOUT_SECONDS }, async () => {
    const context = createContext(getServices());
    try {
      await runInBatch(context.db, store => sweep.run({ ...context, store }));
    } catch (error) {
      throw toRefusal(name, error);
    }
  });

/**
 * Builds every Cloud Function, keyed by its deployed name. `getServices` returns
 * `{ db, auth, gateways, getNow }` and is called per request, when secrets are readable.
 */
export const createFunctions = getServices => {
  const callables = {};
  const sweeps = {};
  for (const [areaName, area] of Object.entries(AREAS)) {
    callables[areaName] = createCallable(areaName, area, getServices);
    for (const [name, sweep] of Object.entries(area.sweeps ?? {})) {
      sweeps[name] = createSweep(name, sweep, getServices);
    }
  }
  return { callables, sweeps };
};
