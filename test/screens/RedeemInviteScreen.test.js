import { screen, waitFor } from '@testing-library/react-native';
import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';
import { Refusal } from '../../functions/domain/Refusal';
import RedeemInviteScreen from '../../src/screens/auth/RedeemInviteScreen';
import { fillField, pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';

const submitInvite = async responses => {
  const result = renderScreen(RedeemInviteScreen, {
    user: null,
    responses: { 'admin.checkInvite': {}, 'admin.redeemInvite': new Refusal('busy'), ...responses },
  });
  await fillField('Invite code', '7k3m 0xq1-abcd 9zw2');
  await fillField('Full name', 'Robin Hale');
  await fillField('Email', 'robin@example.com');
  await fillField('Password', 'a long password');
  await pressButton('Create account');
  return result;
};

test('a refused invite is explained and creates no login', async () => {
  await submitInvite({ 'admin.checkInvite': new Refusal('inviteExpired') });

  expect(await screen.findByText(/This invite has expired/)).toBeOnTheScreen();
  expect(createUserWithEmailAndPassword).not.toHaveBeenCalled();
});

test('the login of an interrupted attempt is reused', async () => {
  createUserWithEmailAndPassword.mockRejectedValue({ code: 'auth/email-already-in-use' });
  signInWithEmailAndPassword.mockResolvedValue({});
  const { callAction } = await submitInvite();

  await waitFor(() =>
    expect(callAction).toHaveBeenCalledWith(
      'admin.redeemInvite',
      expect.objectContaining({ code: '7K3M0XQ1ABCD9ZW2', role: 'therapist' }),
    ),
  );
});

test('an address with another password is offered a reset', async () => {
  createUserWithEmailAndPassword.mockRejectedValue({ code: 'auth/email-already-in-use' });
  signInWithEmailAndPassword.mockRejectedValue({ code: 'auth/invalid-credential' });
  await submitInvite();

  expect(await screen.findByRole('button', { name: 'Forgot your password?' })).toBeOnTheScreen();
});

test('someone who is already signed in is not asked for a password', async () => {
  const login = { uid: 'newcomer', email: 'robin@example.com' };
  renderScreen(RedeemInviteScreen, { user: null, login });

  expect(await screen.findByText(/signed in as robin@example.com/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Password')).toBeNull();
});
