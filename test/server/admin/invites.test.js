import {
  buildInviteInput,
  buildRedemptionInput,
  issueInvite,
  PT_CREDENTIALS,
} from '../../../dev/clinic/invites.js';
import { issueFirstInvite, runInviteCommand } from '../../support/inviteCommand.js';
import { createSupportFixture, expectRefusal } from './fixture.js';

const EMAIL = 'robin@example.com';

let clinic, agent, callAsSupport, invite;

const addLogin = async (email = EMAIL) => ({ id: (await clinic.auth.createUser({})).uid, email });

const redeemAs = (login, overrides) =>
  clinic.call(login, 'admin.redeemInvite', { ...buildRedemptionInput(invite), ...overrides });

beforeEach(async () => {
  ({ clinic, agent, callAsSupport } = await createSupportFixture());
  invite = await issueInvite(clinic, agent, { email: ' Robin@Example.COM ' });
});

describe('issuing', () => {
  test('stores no copy of the code', async () => {
    const storedText = JSON.stringify(await clinic.listRecords('invites')).replaceAll('-', '');
    expect(storedText).not.toContain(invite.code.replaceAll('-', ''));
  });

  test('mails the code to the invited address', async () => {
    expect(await clinic.listRecords('devMail')).toMatchObject([
      { to: EMAIL, body: expect.stringContaining(invite.code) },
    ]);
  });

  test.each([
    ['is absent', undefined],
    ['fails', { send: () => Promise.reject(new Error('Connection refused')) }],
  ])('reports an unsent mail when the gateway %s', async (_, mail) => {
    const fixture = await createSupportFixture({ gateways: { mail } });
    expect(await issueInvite(fixture.clinic, fixture.agent)).toMatchObject({ wasMailed: false });
  });

  test('revokes the earlier invite for the address', async () => {
    await issueInvite(clinic, agent, { email: EMAIL });
    await expectRefusal(redeemAs(await addLogin()), 'inviteRevoked');
  });

  test('leaves one pending invite after a retry', async () => {
    await issueInvite(clinic, agent, { clientId: invite.id, email: EMAIL });
    expect((await callAsSupport('listInvites')).items).toMatchObject([{ status: 'pending' }]);
  });

  test("does not overwrite another agent's invite", async () => {
    const colleague = await clinic.addSupportAgent();
    await expectRefusal(issueInvite(clinic, colleague, { clientId: invite.id }), 'accessDenied');
  });

  test('is refused for an address that has an account', async () => {
    const input = buildInviteInput({ email: agent.email });
    await expectRefusal(callAsSupport('issueInvite', input), 'inviteeHasAccount');
  });
});

describe('redeeming', () => {
  test('takes the credentials from the invite, not from the input', async () => {
    const login = await addLogin();
    await redeemAs(login, { disciplines: ['SLP'], licenseState: 'CA' });
    expect(await clinic.getRecord('users', login.id)).toMatchObject({
      role: 'therapist',
      name: 'Robin Hale',
      ...PT_CREDENTIALS,
    });
  });

  test('sets the role claim', async () => {
    const login = await addLogin();
    await redeemAs(login);
    expect((await clinic.auth.getUser(login.id)).customClaims).toEqual({ role: 'therapist' });
  });

  test('cannot turn a therapist invite into a support account', async () => {
    await expectRefusal(redeemAs(await addLogin(), { role: 'support' }), 'inviteForApp');
  });

  test('is refused for another address', async () => {
    await expectRefusal(redeemAs(await addLogin('other@example.com')), 'inviteUnknown');
  });

  test('does not change the role of existing staff', async () => {
    await expectRefusal(redeemAs({ ...agent, email: EMAIL }), 'emailInUse');
  });

  test('is refused after 7 days', async () => {
    clinic.setNow(invite.expiresAt);
    await expectRefusal(redeemAs(await addLogin()), 'inviteExpired');
  });

  test('is refused after revocation', async () => {
    await callAsSupport('revokeInvite', { inviteId: invite.id });
    await expectRefusal(redeemAs(await addLogin()), 'inviteRevoked');
  });

  test('cannot be undone by revocation', async () => {
    await redeemAs(await addLogin());
    await expectRefusal(
      callAsSupport('revokeInvite', { inviteId: invite.id }),
      'inviteAlreadyAccepted',
    );
  });

  test('has one winner when two people race', async () => {
    const logins = await Promise.all([addLogin(), addLogin()]);
    const results = await Promise.allSettled(logins.map(login => redeemAs(login)));
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await clinic.listRecords('users', { role: 'therapist' })).toHaveLength(1);
  });
});

describe("the operator's command", () => {
  test('prints a code that creates a support agent', async () => {
    const code = await issueFirstInvite(clinic, 'First@Example.com');
    const login = await addLogin('first@example.com');
    await redeemAs(login, { code, role: 'support' });
    expect(await clinic.getRecord('users', login.id)).toMatchObject({ role: 'support' });
  });

  test('prints its usage when no project is named', async () => {
    await expect(runInviteCommand(EMAIL)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
