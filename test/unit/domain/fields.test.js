import {
  createIntegerField,
  dateField,
  disciplinesField,
  emailField,
  idField,
  nameField,
  phoneField,
  timeZoneField,
} from '../../../functions/domain/fields';

const getFailure = (schema, value) =>
  schema.validate(value).then(
    () => null,
    error => error.errors[0],
  );

test.each([
  '1960-03-15',
  '3/15/1960',
  ' 03-15-1960 ',
  '03151960',
  'March 15th, 1960',
  '15 mar. 1960',
  '15 de marzo de 1960',
])('dateField casts %j to 1960-03-15', text => {
  expect(dateField.validateSync(text)).toBe('1960-03-15');
});

test('dateField reads "Sept" as September', () => {
  expect(dateField.validateSync('Sept. 5, 1960')).toBe('1960-09-05');
});

test.each(['3/15/60', '15/3/1960', '2027-02-30', 'soon'])('dateField rejects %j', async text => {
  expect(await getFailure(dateField, text)).toMatchObject({ reason: 'invalidDate' });
});

test.each(['(202) 555-0143', '1 202 555 0143', '+1 202.555.0143'])(
  'phoneField casts %j to E.164',
  text => {
    expect(phoneField.validateSync(text)).toBe('+12025550143');
  },
);

test('phoneField rejects a number without an area code', async () => {
  expect(await getFailure(phoneField, '555-0143')).toMatchObject({ reason: 'invalidPhone' });
});

test('emailField trims and lowercases', () => {
  expect(emailField.validateSync(' Pat.Lee+pt@Example.COM ')).toBe('pat.lee+pt@example.com');
});

test('emailField rejects an address without a top-level domain', async () => {
  expect(await getFailure(emailField, 'pat@example')).toMatchObject({ reason: 'invalidEmail' });
});

test('nameField collapses whitespace and composes accents', () => {
  expect(nameField.validateSync('  Jose\u0301 \n Ruiz ')).toBe('José Ruiz');
});

test('nameField reports its length limit', async () => {
  expect(await getFailure(nameField, 'a'.repeat(121))).toEqual({
    reason: 'tooLong',
    details: { max: 120 },
  });
});

test('createIntegerField reports both bounds', async () => {
  expect(await getFailure(createIntegerField(0, 10), 11)).toEqual({
    reason: 'outOfRange',
    details: { min: 0, max: 10 },
  });
});

test('createIntegerField rejects text', async () => {
  expect(await getFailure(createIntegerField(0, 10), 'ten')).toEqual({ reason: 'notANumber' });
});

test.each(['a/b', '..', '__name__', ''])('idField rejects %j', id => {
  expect(idField.isValidSync(id)).toBe(false);
});

test('timeZoneField rejects an unknown zone', () => {
  expect(timeZoneField.isValidSync('America/Springfield')).toBe(false);
});

test('disciplinesField removes duplicates', () => {
  expect(disciplinesField.validateSync(['PT', 'PT', 'OT'])).toEqual(['PT', 'OT']);
});
