import { formatInviteCode, getInviteRefusalReason } from '../../../functions/domain/admin/invites';
import {
  auditFilterSchema,
  inviteSchema,
  redemptionFormSchema,
} from '../../../functions/domain/admin/schema';
import { getLongestPrefix, listSearchPrefixes } from '../../../functions/domain/admin/search';

const CODE = '7K3M0XQ1ABCD9ZW2';

describe('invite codes', () => {
  test('are shown in groups of four', () => {
    expect(formatInviteCode(CODE)).toBe('7K3M-0XQ1-ABCD-9ZW2');
  });

  test.each([
    '7k3m-0xq1-abcd-9zw2',
    ' 7K3M 0XQ1\u00a0ABCD 9ZW2.\n',
    '7K3M–0XQ1—ABCD‑9ZW2',
    '7K3M-OXQl-ABCD-9ZW2',
    '７Ｋ３Ｍ0XQIABCD9ZW2',
  ])('accept the input %j', code => {
    expect(redemptionFormSchema.validateSyncAt('code', { code })).toBe(CODE);
  });

  test('of the wrong length name the expected length', async () => {
    await expect(redemptionFormSchema.validateAt('code', { code: '7K3M' })).rejects.toMatchObject({
      errors: [{ reason: 'inviteCodeLength', details: { length: 16 } }],
    });
  });
});

describe('getInviteRefusalReason', () => {
  const redeemer = { email: 'robin@example.com', role: 'therapist' };
  const invite = { ...redeemer, status: 'pending', expiresAt: 101 };

  test.each([
    [{}, null],
    [{ expiresAt: 100 }, 'inviteExpired'],
    [{ status: 'revoked' }, 'inviteRevoked'],
    [{ status: 'redeemed', expiresAt: 50 }, 'inviteUsed'],
    [{ role: 'support' }, 'inviteForConsole'],
    [{ email: 'other@example.com', status: 'revoked' }, 'inviteUnknown'],
  ])('for an invite with %j is %s', (changes, expected) => {
    expect(getInviteRefusalReason({ ...invite, ...changes }, redeemer, 100)).toBe(expected);
  });
});

describe('inviteSchema', () => {
  const invite = { clientId: 'invite-1', email: 'robin@example.com' };

  test('requires credentials for a therapist', () => {
    expect(inviteSchema.isValidSync({ ...invite, role: 'therapist' })).toBe(false);
  });

  test('drops the credentials of a support agent', () => {
    const input = { ...invite, role: 'support', credentials: { disciplines: [] } };
    expect(inviteSchema.validateSync(input)).toEqual({ ...invite, role: 'support' });
  });
});

test.each([
  [{ fromDate: '2027-02-01', toDate: '2027-02-01' }, true],
  [{ toDate: '2027-02-01' }, true],
  [{ fromDate: '2027-02-02', toDate: '2027-02-01' }, false],
])('the validity of the audit dates %j is %s', (filters, expected) => {
  expect(auditFilterSchema.isValidSync(filters)).toBe(expected);
});

describe('name search', () => {
  test.each(['jose', 'Jose\u0301', 'aber', "O'NEILL", 'Featherstonehaugh, J'])(
    'indexes the prefix that %j is queried by',
    search => {
      const prefixes = listSearchPrefixes('José O’Neill Featherstonehaugh-Abernathy');
      expect(prefixes).toContain(getLongestPrefix(search));
    },
  );

  test('has no prefix for a search without words', () => {
    expect(getLongestPrefix(' - ')).toBeUndefined();
  });
});
