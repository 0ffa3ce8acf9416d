import { createSolidImage, prescribeWithPhoto } from '../../../dev/clinic/images.js';
import { storeImage } from '../../../functions/src/images/storeImage.js';
import { createTestClinic } from '../../support/testClinic.js';

let clinic, therapist, patient, base64;

const getImage = (user, imageId) => clinic.call(user, 'images.getImage', { imageId, size: 'full' });
const uploadPhoto = user =>
  clinic.call(user, 'images.uploadExercisePhoto', { clientId: 'photo-1', base64 });

beforeEach(async () => {
  clinic = createTestClinic();
  [therapist, patient] = await Promise.all([clinic.addTherapist(), clinic.addPatient()]);
  await clinic.assign(therapist, patient);
  base64 = (await createSolidImage().png().toBuffer()).toString('base64');
});

describe('an exercise photo', () => {
  test('is readable by a patient whose plan includes it', async () => {
    const { imageIds } = await prescribeWithPhoto(clinic, therapist, patient);
    expect((await getImage(patient, imageIds[0])).uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });

  test('is denied to any other patient', async () => {
    const { imageIds } = await prescribeWithPhoto(clinic, therapist, patient);
    await expect(getImage(await clinic.addPatient(), imageIds[0])).rejects.toThrow('accessDenied');
  });

  test('gives the same result when the upload is retried', async () => {
    expect(await uploadPhoto(therapist)).toEqual(await uploadPhoto(therapist));
  });

  test('cannot be overwritten by another therapist', async () => {
    await uploadPhoto(therapist);
    await expect(uploadPhoto(await clinic.addTherapist())).rejects.toThrow('accessDenied');
  });
});

describe('a patient’s image', () => {
  beforeEach(() =>
    clinic.runTransaction(context =>
      storeImage(
        { ...context, actor: patient },
        { id: 'wound', base64, patientId: patient.id, viewerIds: [patient.id, therapist.id] },
      ),
    ),
  );

  test('is readable by the patient', async () => {
    expect(await getImage(patient, 'wound')).toMatchObject({ width: 64, height: 48 });
  });

  test('names the patient in the audit event of a read', async () => {
    await getImage(therapist, 'wound');
    expect(await clinic.listRecords('auditEvents', { recordId: 'wound' })).toMatchObject([
      { actorId: therapist.id, outcome: 'allowed', patientIds: [patient.id] },
    ]);
  });

  test('is denied to a care team member who is not a viewer', async () => {
    const colleague = await clinic.addTherapist();
    await clinic.assign(colleague, patient);
    await expect(getImage(colleague, 'wound')).rejects.toThrow('accessDenied');
  });

  test('is denied to a viewer who left the care team', async () => {
    await clinic.db.collection('users').doc(patient.id).update({ therapistIds: [] });
    await expect(getImage(therapist, 'wound')).rejects.toThrow('accessDenied');
  });
});

test('an unknown imageId is denied', async () => {
  await expect(getImage(therapist, 'missing')).rejects.toThrow('accessDenied');
});
