import { object } from 'yup';
import { Refusal } from '../../domain/Refusal.js';
import { idField } from '../../domain/fields.js';
import { getUsersById } from '../core/users.js';
import { getActivePlans } from '../plans/activePlans.js';
import { createDocumentFormat } from './documentFormat.js';
import { buildProgramDocument } from './pdf/program.js';
import { createPdfFile } from './pdfFile.js';
import { loadExercisePhotos } from './photos.js';

/** The program is in the patient's language, also when a therapist prints it for them. */
export const exportProgram = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'export', recordType: 'plan' },
  schema: object({ patientId: idField.required() }),
  run: async context => {
    const { patient } = context;
    const plans = await getActivePlans(context, patient.id);
    if (plans.length === 0) throw new Refusal('noProgramToExport');
    const therapistIds = plans.map(plan => plan.therapistId);
    const imageIds = plans.flatMap(plan => plan.imageIds);
    const [therapists, photos] = await Promise.all([
      getUsersById(context, therapistIds),
      loadExercisePhotos(context, imageIds),
    ]);
    const format = createDocumentFormat(patient, patient.language);
    const document = buildProgramDocument({ patient, plans, therapists, photos }, format);
    return createPdfFile(context, document, format);
  },
};
