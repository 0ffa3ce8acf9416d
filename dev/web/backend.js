import { browserSessionPersistence } from 'firebase/auth';
import { createEmulatorBackend } from '../createEmulatorBackend';
import { DEFAULT_PORTS, HOST, getPorts } from '../stack/ports';

export const backend = createEmulatorBackend({
  host: HOST,
  ports: getPorts(Number(window.location.port) - DEFAULT_PORTS.web),
  // Session persistence makes each tab its own user.
  persistence: browserSessionPersistence,
});
