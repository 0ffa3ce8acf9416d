const createEmail = key => `${key}@example.com`;

const THERAPISTS = {
  pt: { name: 'Dana Whitfield', disciplines: ['PT'], otherLicenseStates: ['NJ'] },
  ot: { name: 'Marcus Oyelaran', disciplines: ['OT'] },
  slp: { name: 'Priya Raman', disciplines: ['SLP'] },
};

// Columns: name, birth date, course of therapy, starter templates.
const PATIENTS = {
  ruth: ['Ruth Alvarez', '1954-06-12', 'improving', { PT: 'knee-replacement' }],
  walter: [
    'Walter Brandt',
    '1949-11-03',
    'improving',
    { PT: 'balance', OT: 'stroke-daily-living', SLP: 'aphasia' },
  ],
  jose: ['José Hernández', '1961-02-20', 'steady', { PT: 'low-back' }],
  gloria: ['Gloria Nakamura', '1957-09-08', 'inPain', { PT: 'knee-replacement' }],
  frank: ['Frank DeLuca', '1966-04-27', 'lapsed', { PT: 'shoulder' }],
  amara: ['Amara Okonkwo', '1988-12-15', 'newPlan', { PT: 'low-back' }],
  henry: ['Henry Lindqvist', '1944-07-30', 'fading', { PT: 'balance' }],
  margaret: [
    'Margaret Fitzgerald-Abernathy',
    '1951-03-15',
    'steady',
    { PT: 'shoulder', OT: 'hand' },
  ],
  tom: ['Tom O’Neill', '1972-10-01', 'improving', { OT: 'hand' }],
  lena: ['Lena Petrova', '1979-05-22', 'steady', { SLP: 'voice' }],
  samuel: ['Samuel Wright', '1955-01-19', 'lapsed', { SLP: 'aphasia' }],
  nina: ['Nina Castellano', '1993-08-11', 'noPlan', { PT: null }],
};

export const SAMPLE_LOGINS = [
  ['Patient, new knee', 'ruth'],
  ['Patient, three therapists', 'walter'],
  ['Patient, in Spanish', 'jose'],
  ['Physical therapist', 'pt'],
  ['Occupational therapist', 'ot'],
  ['Speech therapist', 'slp'],
  ['Support agent (console)', 'support'],
].map(([label, key]) => ({ label, email: createEmail(key) }));

const createIdentity = key => ({ id: `sample-${key}`, email: createEmail(key) });

/**
 * Each patient gets `course` (improving, steady, inPain, lapsed, fading, newPlan or noPlan) and
 * `programs`: one `{ discipline, therapist, templateId }` per therapist.
 */
export const seedPeople = async clinic => {
  const therapists = {};
  for (const [key, profile] of Object.entries(THERAPISTS)) {
    therapists[key] = await clinic.addTherapist({ ...createIdentity(key), ...profile });
  }
  const patients = {};
  for (const [key, [name, dob, course, templateIds]] of Object.entries(PATIENTS)) {
    const patient = await clinic.addPatient({
      ...createIdentity(key),
      name,
      dob,
      phone: `+12125550${110 + Object.keys(patients).length}`,
      language: key === 'jose' ? 'es' : 'en',
      disciplines: Object.keys(templateIds),
    });
    const programs = Object.entries(templateIds).map(([discipline, templateId]) => ({
      discipline,
      templateId,
      therapist: therapists[discipline.toLowerCase()],
    }));
    for (const { therapist } of programs) await clinic.assign(therapist, patient);
    patients[key] = { ...patient, course, programs };
  }
  const supportAgent = await clinic.addSupportAgent(createIdentity('support'));
  return { therapists, patients, supportAgent };
};
