import { createReference, createResource, toIsoString } from './elements.js';

const buildPhotoAttachment = (bytes, { t }) => ({
  contentType: 'image/jpeg',
  title: t(bytes ? 'document.record.photo' : 'document.record.photoOmitted'),
  data: bytes?.toString('base64'),
});

/** `photos` maps an image id to its bytes, and lacks the photos that did not fit. */
export const buildCommunication = (message, photos, format) => {
  const { patientId, therapistId, text, image } = message;
  const patient = createReference('Patient', patientId);
  const therapist = createReference('Practitioner', therapistId);
  const isFromPatient = message.senderId === patientId;
  return createResource('Communication', `${patientId}/${therapistId}/${message.id}`, {
    status: 'completed',
    subject: patient,
    sent: toIsoString(message.createdAt),
    recipient: [isFromPatient ? therapist : patient],
    sender: isFromPatient ? patient : therapist,
    payload: [
      text && { contentString: text },
      image && { contentAttachment: buildPhotoAttachment(photos.get(image.id), format) },
    ].filter(Boolean),
  });
};
