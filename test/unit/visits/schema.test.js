import { bookingSchema } from '../../../functions/domain/visits/schema.js';

const BOOKING = {
  clientId: 'client',
  patientId: 'patient',
  therapistId: 'therapist',
  discipline: 'PT',
  startAt: Date.parse('2027-04-05T13:00Z'),
};

test.each([
  [30, true],
  [45, true],
  [60, true],
  [15, false],
  [90, false],
])('a duration of %d minutes is valid: %s', (durationMin, expected) => {
  expect(bookingSchema.isValidSync({ ...BOOKING, durationMin })).toBe(expected);
});
