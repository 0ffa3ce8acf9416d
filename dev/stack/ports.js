// Imported by Node, the browser and debug builds on phones, so it reads no environment.
export const PROJECT_ID = 'demo-mendstep';

export const HOST = '127.0.0.1';

export const DEFAULT_PORTS = {
  web: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  logging: 4402,
  eventarc: 4403,
  tasks: 4404,
  firestoreWebsocket: 4405,
  metadata: 4406,
  stun: 4407,
};

/** One offset moves every port, so that tests can run beside `npm run dev`. */
export const getPorts = offset =>
  Object.fromEntries(Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]));

export const getFunctionsOrigin = (host, ports) =>
  `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/api`;
