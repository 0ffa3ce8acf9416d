import {
  acceptanceSchema,
  addressSchema,
  codeSchema,
  createPatientDetailsSchema,
  passwordSignUpSchema,
  profileChangesSchema,
} from '../../../functions/domain/accounts/schema';

const detailsSchema = createPatientDetailsSchema('2027-03-15');
const DETAILS = { name: 'Pat Lee', dob: '3/15/1960', phone: '202 555 0143', disciplines: ['PT'] };

const findProblem = (schema, value) => {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    return { field: error.path, reason: error.errors[0].reason };
  }
};

describe('addressSchema', () => {
  test.each([
    [' Pat.Lee+pt@Example.COM ', 'pat.lee+pt@example.com'],
    ['(202) 555-0143', '+12025550143'],
    ['1 202 555 0143', '+12025550143'],
    ['+1 202.555.0143', '+12025550143'],
  ])('normalizes %j', (address, expected) => {
    expect(addressSchema.validateSync({ address })).toEqual({ address: expected });
  });

  test.each([
    ['555-0143', 'invalidPhone'],
    ['pat.example.com', 'invalidEmail'],
    ['pat@example', 'invalidEmail'],
    ['  ', 'required'],
    [undefined, 'required'],
  ])('refuses %j with %s', (address, reason) => {
    expect(findProblem(addressSchema, { address })).toEqual({ field: 'address', reason });
  });
});

describe('codeSchema', () => {
  test.each(['012345', '012 345', '012-345', '０１２３４５'])('reads %j', code => {
    expect(codeSchema.validateSync({ code })).toEqual({ code: '012345' });
  });

  test('refuses five digits', () => {
    expect(findProblem(codeSchema, { code: '01234' }).reason).toBe('codeIncomplete');
  });
});

describe('patient details', () => {
  test.each([
    ['03/16/2027', { field: 'dob', reason: 'birthDateInFuture' }],
    ['03/15/1860', { field: 'dob', reason: 'birthDateTooEarly' }],
    ['02/30/1960', { field: 'dob', reason: 'invalidDate' }],
    ['03/16/2009', { field: 'guardianName', reason: 'guardianRequired' }],
    ['03/15/2009', null],
  ])('validates the birth date %s', (dob, expected) => {
    expect(findProblem(detailsSchema, { ...DETAILS, dob })).toEqual(expected);
  });

  test('accepts a minor who names a guardian', () => {
    const details = { ...DETAILS, dob: '2015-01-01', guardianName: 'Jo Lee' };
    expect(findProblem(detailsSchema, details)).toBeNull();
  });
});

test('a password keeps its spaces', () => {
  const values = { email: 'pat@example.com', password: ' new knee ' };
  expect(passwordSignUpSchema.validateSync(values)).toEqual(values);
});

test('sign-up needs both consents', () => {
  expect(findProblem(acceptanceSchema, { telehealth: true, data: false })).toEqual({
    field: 'data',
    reason: 'consentRequired',
  });
});

test('a profile change adds no field that was not given', () => {
  expect(profileChangesSchema.validateSync({ language: 'es' })).toStrictEqual({ language: 'es' });
});

test.each(['name', 'dob', 'timezone'])('a profile change cannot blank %s', field => {
  expect(findProblem(profileChangesSchema, { [field]: '' })).toEqual({ field, reason: 'required' });
});
