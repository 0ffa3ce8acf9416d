import net from 'node:net';
import which from 'which';
import { HOST } from './ports.js';

const PROGRAMS = { java: 'Java 17 or later', firebase: 'The Firebase CLI' };

export const isPortInUse = port =>
  new Promise(resolve => {
    const socket = net.connect(port, HOST);
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
    socket.once('error', () => resolve(false));
  });

/** Returns one sentence about the first missing program or taken port, or null. */
export const findPrerequisiteProblem = async ports => {
  for (const [command, name] of Object.entries(PROGRAMS)) {
    if (!which.sync(command, { nothrow: true })) {
      return `${name} is required, but "${command}" is not on PATH.`;
    }
  }
  for (const port of ports) {
    if (await isPortInUse(port)) {
      return `Port ${port} is in use: stop the program that holds it, or set MENDSTEP_PORT_OFFSET.`;
    }
  }
  return null;
};
