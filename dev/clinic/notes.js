export const SAMPLE_SECTIONS = {
  subjective: 'Knee is stiff in the morning.',
  objective: 'Knee flexion 95 degrees.',
  assessment: 'On track for week six.',
  plan: 'Add step-ups. Review in one week.',
};

export const signNote = (clinic, therapist, visit, sections) =>
  clinic.call(therapist, 'notes.signNote', {
    appointmentId: visit.id,
    sections: { ...SAMPLE_SECTIONS, ...sections },
  });
