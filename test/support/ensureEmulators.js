import './environment.js';
import { startEmulators } from '../../dev/stack/emulators.js';
import { PORTS } from '../../dev/stack/environment.js';
import { findPrerequisiteProblem, isPortInUse } from '../../dev/stack/prerequisites.js';

/** Starts the emulators unless they already run on the test ports. Returns the teardown. */
export default async function ensureEmulators() {
  if (await isPortInUse(PORTS.hub)) return async () => {};
  const problem = await findPrerequisiteProblem([PORTS.auth, PORTS.firestore, PORTS.functions]);
  if (problem) throw new Error(problem);
  const emulators = startEmulators();
  process.once('exit', emulators.stop);
  await emulators.ready;
  return emulators.stop;
}
