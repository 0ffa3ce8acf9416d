import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { startStunServer } from '../standIns/stunServer.js';
import { PORTS, PORT_OFFSET } from './environment.js';
import { HOST, PROJECT_ID } from './ports.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];
// The CLI takes ports only from a file, and treats that file's directory as the project root.
const CONFIG_PATH = `firebase.dev.${PORT_OFFSET}.json`;

const writeConfig = () => {
  const config = JSON.parse(readFileSync('firebase.dev.json', 'utf8'));
  for (const name of EMULATOR_NAMES) config.emulators[name] = { host: HOST, port: PORTS[name] };
  config.emulators.firestore.websocketPort = PORTS.firestoreWebsocket;
  writeFileSync(CONFIG_PATH, JSON.stringify(config));
};

const waitUntilReady = child =>
  new Promise((resolve, reject) => {
    const lines = [];
    const rejectStartup = () =>
      reject(new Error(`The emulators did not start:\n${lines.join('\n')}`));
    let isReady = false;
    const handleLine = line => {
      if (!isReady) lines.push(line);
      else if (/"severity":"ERROR"|⬢|Error:/.test(line)) console.error(line);
      if (line.includes('Failed to load function definition')) rejectStartup();
      if (line.includes('All emulators ready')) {
        isReady = true;
        resolve();
      }
    };
    createInterface({ input: child.stdout }).on('line', handleLine);
    createInterface({ input: child.stderr }).on('line', handleLine);
    child.once('exit', rejectStartup);
  });

/** Starts Auth, Firestore and Functions. `stop` may be called before `ready` settles. */
export const startEmulators = () => {
  startStunServer();
  writeConfig();
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${CONFIG_PATH}`,
    ],
    {
      // In its own process group the CLI gets one SIGINT, ours. A second one would orphan Java.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // Keeps the CLI offline, except for its one-time download of the Firestore emulator.
        NO_UPDATE_NOTIFIER: '1',
        HTTPS_PROXY: `http://${HOST}:${PORTS.metadata}`,
        NO_PROXY: 'storage.googleapis.com',
        ...process.env,
      },
    },
  );
  const exited = once(child, 'exit');
  return {
    ready: waitUntilReady(child),
    stop: async () => {
      if (!child.killed) child.kill('SIGINT');
      await exited;
      rmSync(CONFIG_PATH, { force: true });
    },
  };
};
