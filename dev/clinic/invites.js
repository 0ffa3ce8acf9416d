import { randomUUID } from 'node:crypto';

export const PT_CREDENTIALS = {
  disciplines: ['PT'],
  licenseState: 'NY',
  otherLicenseStates: [],
  boardCertified: true,
};

/** The input of `admin.issueInvite`: by default, for a physical therapist. */
export const buildInviteInput = overrides => ({
  clientId: randomUUID(),
  email: `${randomUUID()}@example.com`,
  role: 'therapist',
  credentials: PT_CREDENTIALS,
  ...overrides,
});

export const issueInvite = (clinic, supportAgent, overrides) =>
  clinic.call(supportAgent, 'admin.issueInvite', buildInviteInput(overrides));

/** The input of `admin.redeemInvite`. */
export const buildRedemptionInput = ({ code, role }) => ({
  code,
  role,
  name: 'Robin Hale',
  timezone: 'America/Chicago',
  language: 'en',
});
