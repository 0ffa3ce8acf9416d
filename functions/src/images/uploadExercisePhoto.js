import { imageUploadSchema } from '../../domain/images/schema.js';
import { storeImage } from './storeImage.js';

export const uploadExercisePhoto = {
  roles: ['therapist'],
  scope: 'none',
  audit: { verb: 'create', recordType: 'image' },
  schema: imageUploadSchema,
  run: (context, { clientId, base64 }) => {
    context.audit.recordId = clientId;
    return storeImage(context, { id: clientId, base64 });
  },
};
