import { getDateInZone } from '../../domain/time.js';

const MIME_TYPES = { pdf: 'application/pdf', json: 'application/json' };

/** The input of the phone's share sheet. Other apps see the name, so it identifies nobody. */
export const createSharedFile = ({ patient, now }, { name, extension, bytes }) => ({
  fileName: `mendstep-${name}-${getDateInZone(now, patient.timezone)}.${extension}`,
  mimeType: MIME_TYPES[extension],
  base64: bytes.toString('base64'),
});
