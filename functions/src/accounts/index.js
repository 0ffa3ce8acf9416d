import { requestSignInCode, signInWithCode } from './codeSignIn.js';
import { completeSignUp } from './completeSignUp.js';
import { listConsentEvents, setConsent } from './consents.js';
import { deleteAccount, purgeDeletedAccounts } from './deleteAccount.js';
import { getCareTeam } from './getCareTeam.js';
import { getProfile } from './getProfile.js';
import { listAccessEvents } from './listAccessEvents.js';
import { requestPhoneCode, verifyPhone } from './phoneVerification.js';
import { endEarlierSessions } from './sessions.js';
import { updateProfile } from './updateProfile.js';

export const actions = {
  completeSignUp,
  deleteAccount,
  endEarlierSessions,
  getCareTeam,
  getProfile,
  listAccessEvents,
  listConsentEvents,
  requestPhoneCode,
  requestSignInCode,
  setConsent,
  signInWithCode,
  updateProfile,
  verifyPhone,
};

export const sweeps = { purgeDeletedAccounts };
