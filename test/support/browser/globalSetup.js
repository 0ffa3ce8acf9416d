import ensureEmulators from '../ensureEmulators.js';
import { build, preview } from 'vite';
import { PORTS } from '../../../dev/stack/environment.js';
import { HOST } from '../../../dev/stack/ports.js';
import { isPortInUse } from '../../../dev/stack/prerequisites.js';

const VITE_OPTIONS = { configFile: 'dev/web/vite.config.js', logLevel: 'error' };

// A built bundle loads several times faster in a fresh browser context than the dev server's modules.
const ensureWebServer = async () => {
  if (await isPortInUse(PORTS.web)) return async () => {};
  await build(VITE_OPTIONS);
  const server = await preview({
    ...VITE_OPTIONS,
    preview: { host: HOST, port: PORTS.web, strictPort: true },
  });
  return () => server.close();
};

export default async function startBrowserStack() {
  const teardowns = await Promise.all([ensureEmulators(), ensureWebServer()]);
  return () => Promise.all(teardowns.map(tearDown => tearDown()));
}
