import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sendPasswordResetEmail, signInWithEmailAndPassword } from 'firebase/auth';
import { Refusal } from '../../functions/domain/Refusal';
import ResetPasswordScreen from '../../src/screens/auth/ResetPasswordScreen';
import SignInScreen from '../../src/screens/auth/SignInScreen';
import SignUpScreen from '../../src/screens/auth/SignUpScreen';
import { fillField, pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { THERAPIST } from '../support/jest/users';

const EMAIL = 'pat@example.com';
const UNFINISHED_SIGN_UP = { user: null, login: { uid: 'newcomer', email: EMAIL } };

describe('SignInScreen', () => {
  const requestCode = async responses => {
    const result = renderScreen(SignInScreen, {
      user: null,
      responses: { 'accounts.requestSignInCode': {}, ...responses },
    });
    await fillField('Email', EMAIL);
    fireEvent.press(screen.getByRole('tab', { name: 'Get a code' }));
    await pressButton('Send code');
    return result;
  };

  test('explains a wrong password', async () => {
    signInWithEmailAndPassword.mockRejectedValue({ code: 'auth/invalid-credential' });
    renderScreen(SignInScreen, { user: null });
    await fillField('Email', EMAIL);
    await fillField('Password', 'wrong');
    await pressButton('Sign in');

    expect(await screen.findByText(/do not match/)).toBeOnTheScreen();
  });

  test('offers Retry when a code request fails', async () => {
    await requestCode({ 'accounts.requestSignInCode': new Refusal('unreachable') });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('submits the code in a pasted message', async () => {
    const { callAction } = await requestCode({ 'accounts.signInWithCode': { token: 'token' } });
    await fillField('6-digit code', '012345 is your Mendstep code. It works for 10 minutes.');

    expect(callAction).toHaveBeenCalledWith('accounts.signInWithCode', {
      address: EMAIL,
      code: '012345',
    });
  });

  test('keeps the code when the server cannot be reached', async () => {
    await requestCode({ 'accounts.signInWithCode': new Refusal('unreachable') });
    await fillField('6-digit code', '012345');
    await screen.findByText(/could not reach/);

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('012345');
  });

  test('switches to Spanish', async () => {
    renderScreen(SignInScreen, { user: null });
    await pressButton('Español');

    expect(screen.getByRole('button', { name: 'Iniciar sesión' })).toBeOnTheScreen();
  });

  test('resumes an unfinished sign-up', async () => {
    const { getCurrentRoute } = renderScreen(SignInScreen, {
      ...UNFINISHED_SIGN_UP,
      routes: ['SignUp'],
    });

    await waitFor(() => expect(getCurrentRoute().name).toBe('SignUp'));
  });

  test('points a support agent to the console', () => {
    renderScreen(SignInScreen, { user: { ...THERAPIST, role: 'support' } });

    expect(screen.getByText('Use the support console')).toBeOnTheScreen();
  });
});

describe('SignUpScreen', () => {
  const submitDetails = async ({ dob = '3/15/1960', phone = '202 555 0143' } = {}) => {
    const result = renderScreen(SignUpScreen, UNFINISHED_SIGN_UP);
    await fillField('Full name', 'Pat Lee');
    await fillField('Date of birth', dob);
    await fillField('Phone number', phone);
    fireEvent.press(screen.getByRole('checkbox', { name: 'Physical therapy' }));
    await pressButton('Continue');
    return result;
  };

  test('explains a phone number without an area code', async () => {
    await submitDetails({ phone: '555-0143' });

    expect(screen.getByText(/with its area code/)).toBeOnTheScreen();
  });

  test('asks a minor for a guardian', async () => {
    await submitDetails({ dob: `1/1/${new Date().getFullYear() - 10}` });

    expect(screen.getByText(/under 18 needs the name/)).toBeOnTheScreen();
  });

  test('sends nothing until both consents are given', async () => {
    const { callAction } = await submitDetails();
    fireEvent.press(screen.getByRole('checkbox', { name: 'I agree to telehealth' }));
    await pressButton('Create account');

    expect(screen.getByText('Check this box to continue.')).toBeOnTheScreen();
    expect(callAction).not.toHaveBeenCalled();
  });

  test('keeps the details when going back from the consents', async () => {
    await submitDetails();
    await pressButton('Back');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Pat Lee');
  });

  test('leaves once discarding the details is confirmed', async () => {
    const { getCurrentRoute } = renderScreen(SignUpScreen, UNFINISHED_SIGN_UP);
    await fillField('Full name', 'Pat Lee');
    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });
});

test('ResetPasswordScreen does not reveal an unknown address', async () => {
  sendPasswordResetEmail.mockRejectedValue({ code: 'auth/user-not-found' });
  renderScreen(ResetPasswordScreen, { user: null, params: { email: EMAIL } });
  await pressButton('Send link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});
