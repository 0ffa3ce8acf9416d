import './environment.js';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const INVITE_CODE_PATTERN = /[0-9A-Z]{4}(?:-[0-9A-Z]{4}){3}/;

/** Runs the operator's command, which inherits this process's emulator addresses. */
export const runInviteCommand = (...args) =>
  promisify(execFile)(process.execPath, ['functions/scripts/invite.js', ...args]);

export const issueFirstInvite = async (clinic, email) => {
  const { stdout } = await runInviteCommand(email, '--project', clinic.projectId);
  return stdout.match(INVITE_CODE_PATTERN)[0];
};
