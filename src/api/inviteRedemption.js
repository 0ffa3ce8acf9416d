import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';
import { Refusal } from '../../functions/domain/Refusal';
import { getBackend } from '../config/runtime';
import { awaitAuth } from './authErrors';
import { callAction } from './client';

// An interrupted sign-up or redemption leaves a login with no role, which is reused.
const openLogin = async (auth, { email, password }) => {
  try {
    await awaitAuth(createUserWithEmailAndPassword(auth, email, password));
  } catch (creationError) {
    if (creationError.reason !== 'emailInUse') throw creationError;
    await awaitAuth(signInWithEmailAndPassword(auth, email, password)).catch(error => {
      throw error.reason === 'wrongCredentials' ? new Refusal('inviteeHasPassword') : error;
    });
  }
};

/** Used by the app and the console. Safe to repeat; afterwards, load the new profile. */
export const redeemInvite = async ({ email, password, ...redemption }) => {
  const { auth } = getBackend();
  if (auth.currentUser?.email !== email) {
    await callAction('admin.checkInvite', { email, code: redemption.code, role: redemption.role });
    await openLogin(auth, { email, password });
  }
  await callAction('admin.redeemInvite', redemption);
};
