import { screen } from '@testing-library/react-native';
import { reauthenticateWithCredential } from 'firebase/auth';
import { CONSENT_VERSION } from '../../functions/domain/accounts/consents';
import { Refusal } from '../../functions/domain/Refusal';
import AccountNotices from '../../src/components/account/AccountNotices';
import AccessLogScreen from '../../src/screens/menu/AccessLogScreen';
import ChangeEmailScreen from '../../src/screens/menu/ChangeEmailScreen';
import ChangePasswordScreen from '../../src/screens/menu/ChangePasswordScreen';
import ConsentsScreen from '../../src/screens/menu/ConsentsScreen';
import DeleteAccountScreen from '../../src/screens/menu/DeleteAccountScreen';
import EditDetailsScreen from '../../src/screens/menu/EditDetailsScreen';
import ProfileScreen from '../../src/screens/menu/ProfileScreen';
import { fillField, pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

const EMPTY_PAGE = { items: [], nextCursor: null };
const auth = { currentUser: { email: PATIENT.email } };

const confirmIdentity = async () => {
  await fillField('Current password', 'current password');
  await pressButton('Continue');
};

const listInputs = (callAction, actionName) =>
  callAction.mock.calls.filter(([name]) => name === actionName).map(([, input]) => input);

describe('ProfileScreen', () => {
  test("lists a patient's care team", async () => {
    const therapists = [{ ...THERAPIST, licenseStates: ['NY', 'NJ'] }];
    renderScreen(ProfileScreen, { responses: { 'accounts.getCareTeam': { therapists } } });

    expect(await screen.findByText('Physical therapy · Licensed in NY, NJ')).toBeOnTheScreen();
  });

  test("shows a therapist's license state", () => {
    renderScreen(ProfileScreen, { user: THERAPIST });

    expect(screen.getByText('New York')).toBeOnTheScreen();
  });
});

describe('EditDetailsScreen', () => {
  test('keeps the input after a failed save', async () => {
    renderScreen(EditDetailsScreen, {
      responses: { 'accounts.updateProfile': new Refusal('unreachable') },
    });
    await fillField('Full name', 'Patricia Lee');
    await pressButton('Save');
    await screen.findByText(/could not reach/);

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Patricia Lee');
  });

  test('saves a new guardian only with their consent', async () => {
    const { callAction } = renderScreen(EditDetailsScreen, {
      user: { ...PATIENT, dob: '2020-01-01', guardianName: 'Sam Lee' },
      responses: { 'accounts.updateProfile': {} },
    });
    await fillField('Parent or guardian', 'Jo Lee');
    await pressButton('Save');
    await pressButton('Agree and save');

    expect(listInputs(callAction, 'accounts.updateProfile')).toMatchObject([
      { guardianName: 'Jo Lee', consentVersion: CONSENT_VERSION },
    ]);
  });

  test('asks before discarding changes', async () => {
    renderScreen(EditDetailsScreen);
    await fillField('Full name', 'Patricia Lee');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test("sends only a therapist's name and phone", async () => {
    const { callAction } = renderScreen(EditDetailsScreen, {
      user: THERAPIST,
      responses: { 'accounts.updateProfile': {} },
    });
    await pressButton('Save');
    await screen.findByText('Your details are saved.');

    expect(listInputs(callAction, 'accounts.updateProfile')).toEqual([
      { name: THERAPIST.name, phone: THERAPIST.phone },
    ]);
  });
});

describe('ConsentsScreen', () => {
  const responses = { 'accounts.listConsentEvents': EMPTY_PAGE, 'accounts.setConsent': {} };
  const user = { ...PATIENT, consentData: null };

  test('states the consequence before withdrawing', async () => {
    const { callAction } = renderScreen(ConsentsScreen, { user, responses });
    await pressButton('Withdraw consent');

    expect(screen.getByText(/upcoming visits will be canceled/)).toBeOnTheScreen();
    expect(listInputs(callAction, 'accounts.setConsent')).toEqual([]);
  });

  test('withdraws once confirmed', async () => {
    const { callAction } = renderScreen(ConsentsScreen, { user, responses });
    await pressButton('Withdraw consent');
    await pressButton('Yes, withdraw');

    expect(listInputs(callAction, 'accounts.setConsent')).toMatchObject([
      { kind: 'telehealth', isGiven: false },
    ]);
  });

  test('gives a withdrawn consent again', async () => {
    const { callAction } = renderScreen(ConsentsScreen, { user, responses });
    await pressButton('Give consent');

    expect(listInputs(callAction, 'accounts.setConsent')).toMatchObject([
      { kind: 'data', isGiven: true },
    ]);
  });
});

describe('AccessLogScreen', () => {
  const event = {
    actorId: THERAPIST.id,
    actorName: THERAPIST.name,
    actorRole: 'therapist',
    verb: 'read',
    outcome: 'allowed',
    at: PATIENT.createdAt,
  };
  const items = ['log', 'plan'].map(recordType => ({ ...event, recordType }));

  test.each([
    ['grouped events', { ...EMPTY_PAGE, items }, 'Looked at: exercise logs, exercise plan'],
    ['the empty state', EMPTY_PAGE, 'Nobody else has seen your record'],
    ['a failure', new Refusal('unreachable'), 'Retry'],
  ])('shows %s', async (_description, response, expectedText) => {
    renderScreen(AccessLogScreen, { responses: { 'accounts.listAccessEvents': response } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says that it needs a connection', () => {
    renderScreen(AccessLogScreen, { isOnline: false });

    expect(screen.getByText('This will load when you are back online.')).toBeOnTheScreen();
  });
});

test('ChangePasswordScreen refuses a wrong current password', async () => {
  reauthenticateWithCredential.mockRejectedValueOnce({ code: 'auth/invalid-credential' });
  renderScreen(ChangePasswordScreen, { auth });
  await confirmIdentity();

  expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();
});

test('ChangeEmailScreen refuses the current address', async () => {
  renderScreen(ChangeEmailScreen, { auth });
  await confirmIdentity();
  await fillField('New email', PATIENT.email.toUpperCase());
  await pressButton('Send link');

  expect(await screen.findByText('That is already your email.')).toBeOnTheScreen();
});

describe('DeleteAccountScreen', () => {
  test('offers a copy of the record first', async () => {
    const { getCurrentRoute } = renderScreen(DeleteAccountScreen, { routes: ['MyRecord'] });
    await pressButton('Get a copy first');

    expect(getCurrentRoute().name).toBe('MyRecord');
  });

  test('asks for the password again when the sign-in is too old', async () => {
    renderScreen(DeleteAccountScreen, {
      auth,
      responses: { 'accounts.deleteAccount': new Refusal('recentSignInRequired') },
    });
    await pressButton('Continue to delete');
    await confirmIdentity();
    await pressButton('Delete my account');

    expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
  });
});

describe('AccountNotices', () => {
  test('is empty for an account in good order', () => {
    renderScreen(AccountNotices);

    expect(screen.queryByRole('button')).toBeNull();
  });

  test.each([
    ['Switch', { timezone: 'America/New_York' }],
    ['Keep as is', { declinedTimezone: 'America/New_York' }],
  ])("answers the offer of the phone's zone with %s", async (buttonName, expectedInput) => {
    const { callAction } = renderScreen(AccountNotices, {
      user: { ...PATIENT, timezone: 'America/Chicago' },
      responses: { 'accounts.updateProfile': {} },
    });
    await pressButton(buttonName);

    expect(listInputs(callAction, 'accounts.updateProfile')).toEqual([expectedInput]);
  });
});
