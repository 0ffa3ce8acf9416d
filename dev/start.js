import { PORTS } from './stack/environment.js';
import { createServer } from 'vite';
import { MINUTE_MS } from '../functions/domain/time.js';
import { createClinic } from './clinic/createClinic.js';
import { SAMPLE_PASSWORD } from './clinic/people.js';
import { createPanelPlugin } from './panel/panelPlugin.js';
import { seedClinic } from './seed/index.js';
import { SAMPLE_LOGINS } from './seed/people.js';
import { startEmulators } from './stack/emulators.js';
import { HOST } from './stack/ports.js';
import { findPrerequisiteProblem } from './stack/prerequisites.js';

const printAddresses = () => {
  const origin = `http://${HOST}:${PORTS.web}`;
  console.log(`
Mendstep is running. Ctrl-C stops it.

  App        ${origin}/
  Console    ${origin}/admin/
  Dev tools  ${origin}/dev/

Sample logins, all with the password ${SAMPLE_PASSWORD}
`);
  for (const { label, email } of SAMPLE_LOGINS) console.log(`  ${email.padEnd(22)}${label}`);
};

// The emulator never fires a schedule.
const scheduleSweeps = clinic =>
  setInterval(async () => {
    for (const name of clinic.sweepNames) await clinic.runSweep(name).catch(console.error);
  }, MINUTE_MS);

const problem = await findPrerequisiteProblem(Object.values(PORTS));
if (problem) {
  console.error(problem);
  process.exit(1);
}

console.log('Starting the Firebase emulators…');
const emulators = startEmulators();
const stopStack = async exitCode => {
  await emulators.stop();
  process.exit(exitCode);
};
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopStack(0));

try {
  const clinic = createClinic();
  await emulators.ready;
  const webServer = await createServer({
    configFile: 'dev/web/vite.config.js',
    plugins: [createPanelPlugin(clinic)],
    server: { host: HOST, port: PORTS.web, strictPort: true },
  });
  console.log('Adding the sample clinic…');
  await Promise.all([seedClinic(clinic), webServer.listen()]);
  scheduleSweeps(clinic);
  printAddresses();
} catch (error) {
  console.error(error);
  await stopStack(1);
}
