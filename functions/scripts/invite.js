// Prints an invite for a support agent. Uses the operator's Application Default Credentials.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { INVITE_LIFETIME_DAYS } from '../domain/admin/invites.js';
import { emailField } from '../domain/fields.js';
import { issueOperatorInvite } from '../src/admin/operatorInvite.js';

const USAGE = 'Usage: npm run invite -- <email> --project <Firebase project id>';

const parseArguments = () => {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.project || positionals.length !== 1) throw new Error(USAGE);
  const [email] = positionals;
  if (!emailField.required().isValidSync(email)) {
    throw new Error(`"${email}" is not an email address.`);
  }
  return { projectId: values.project, email: emailField.cast(email) };
};

try {
  const { projectId, email } = parseArguments();
  const db = getFirestore(initializeApp({ projectId }));
  const { code } = await issueOperatorInvite({ db, getNow: Date.now }, email);
  console.log(`Support invite for ${email} in ${projectId}: ${code}`);
  console.log(
    `Enter it in the console under "I have an invite", within ${INVITE_LIFETIME_DAYS} days.`,
  );
} catch (error) {
  const hasAccount = error.reason === 'inviteeHasAccount';
  console.error(hasAccount ? 'This email address already has an account.' : error.message);
  process.exitCode = 1;
}
