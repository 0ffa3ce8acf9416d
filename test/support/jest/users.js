const CREATED_AT = Date.UTC(2026, 10, 2, 15);

const COMMON_FIELDS = {
  status: 'active',
  phone: '+12025550143',
  timezone: 'America/New_York',
  language: 'en',
  disciplines: ['PT'],
  createdAt: CREATED_AT,
};

export const THERAPIST = {
  ...COMMON_FIELDS,
  id: 'therapist-1',
  role: 'therapist',
  name: 'Dana Ruiz',
  email: 'dana@example.com',
  licenseState: 'NY',
  otherLicenseStates: [],
  boardCertified: true,
};

export const PATIENT = {
  ...COMMON_FIELDS,
  id: 'patient-1',
  role: 'patient',
  name: 'Pat Lee',
  email: 'pat@example.com',
  dob: '1954-03-15',
  diagnosisCodes: [],
  therapistIds: [THERAPIST.id],
  primaryTherapistId: THERAPIST.id,
  consentTelehealth: CREATED_AT,
  consentData: CREATED_AT,
  guardianName: null,
};
