import { AREAS } from '../../functions/src/areas.js';
import accounts from '../server/samples/accounts.js';
import admin from '../server/samples/admin.js';
import assessments from '../server/samples/assessments.js';
import calls from '../server/samples/calls.js';
import home from '../server/samples/home.js';
import images from '../server/samples/images.js';
import messages from '../server/samples/messages.js';
import monitoring from '../server/samples/monitoring.js';
import notes from '../server/samples/notes.js';
import plans from '../server/samples/plans.js';
import records from '../server/samples/records.js';
import visits from '../server/samples/visits.js';
import { createTestClinic } from './testClinic.js';

const SAMPLES = {
  accounts,
  admin,
  assessments,
  calls,
  home,
  images,
  messages,
  monitoring,
  notes,
  plans,
  records,
  visits,
};

/** Every action of the server as `[name, action]`, for `describe.each`. */
export const ALL_ACTIONS = Object.entries(AREAS).flatMap(([areaName, { actions }]) =>
  Object.entries(actions).map(([actionName, action]) => [`${areaName}.${actionName}`, action]),
);

/** A new clinic with one caller per role, and an input of action `name` that is valid for `role`. */
export const prepareAction = async (name, role) => {
  const [areaName, actionName] = name.split('.');
  const createInput = SAMPLES[areaName][actionName];
  if (!createInput) throw new Error(`test/server/samples/${areaName}.js has no "${actionName}"`);
  const clinic = createTestClinic();
  const [patient, therapist, supportAgent] = await Promise.all([
    clinic.addPatient(),
    clinic.addTherapist(),
    clinic.addSupportAgent(),
  ]);
  const roleless = { id: 'roleless', email: 'roleless@example.com' };
  await clinic.auth.createUser({ uid: roleless.id, email: roleless.email });
  await clinic.assign(therapist, patient);
  const callers = { patient, therapist, support: supportAgent, roleless, anonymous: null };
  const caller = callers[role];
  const input = await createInput({ clinic, patient, therapist, supportAgent, caller });
  return { clinic, callers, caller, input };
};

/** Resolves to the refusal's reason, or to "allowed". A crash rejects. */
export const getOutcome = request =>
  request.then(
    () => 'allowed',
    error => error.reason ?? Promise.reject(error),
  );
