import { vi } from 'vitest';
import { createTestClinic } from '../../support/testClinic.js';

export const NOW = Date.parse('2027-02-09T15:00:00Z');

export const MODEL_REPLY = { summary: 'A steady week.', risk: 'low', focusAreas: ['strength'] };

/** A patient assigned to a therapist, and a model whose `generateReply` is a mock. */
export const setUpCareTeam = async () => {
  const generateReply = vi.fn().mockResolvedValue(MODEL_REPLY);
  const clinic = createTestClinic({ gateways: { model: { generateReply } } });
  clinic.setNow(NOW);
  const [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  await clinic.assign(therapist, patient);
  return { clinic, patient, therapist, generateReply };
};
