export default {
  document: {
    page: 'Mendstep · Page {{pageNumber}} of {{pageCount}}',
    planVersion: '{{discipline}}, version {{version}}',
    baseline: 'Baseline',
    program: {
      fileName: 'exercises',
      title: 'Your home exercises',
      dates: 'Version {{version}}, from {{from}}',
      datesWithEnd: 'Version {{version}}, from {{from}} to {{to}}',
      precautions: 'Precautions',
      safety:
        'If pain reaches {{pain}} out of 10, stop and contact your therapist. In an emergency, call 911.',
      tickHint:
        'Check a box each time you finish an exercise. Log it in Mendstep too, so your therapist can see it.',
      weekOf: 'Week of ______________',
      therapistNote: 'From your therapist',
    },
    note: {
      fileName: 'note',
      title: 'Telehealth visit note',
      call: 'Call',
      signature: 'Signed electronically by {{name}}\n{{time}}',
    },
    report: {
      fileName: 'progress',
      title: 'Progress report',
      details: {
        period: 'Period',
        dob: 'Date of birth',
        diagnoses: 'Current diagnoses',
        careTeam: 'Current care team',
      },
      created: 'Created in Mendstep on {{time}}. Not signed by a therapist.',
      figures: {
        adherence: 'Adherence, full weeks',
        pain: 'Mean pain, 0–10',
        logs: 'Exercises logged',
        visits: 'Visits completed',
      },
      sections: {
        outcomes: 'Outcomes against baseline',
        adherence: 'Home program adherence',
        pain: 'Pain with exercise',
        visits: 'Visits',
        plans: 'Plan changes',
      },
      columns: {
        measure: 'Measure',
        baseline: 'Baseline',
        latest: 'Latest',
        change: 'Change',
        date: 'Date',
        therapist: 'Therapist',
        therapy: 'Therapy',
        status: 'Status',
      },
      adherenceCaption_one:
        'Share of prescribed exercises that the patient logged, by week. A pale bar is a partial week.',
      adherenceCaption_other:
        'Share of prescribed exercises that the patient logged. Each bar is the mean of up to {{count}} weeks; a pale bar includes a partial week.',
      painCaption:
        'Mean of the ratings that the patient gave with each log. The dashed line marks {{pain}} out of 10.',
      noFollowUp: 'No score after the baseline',
      meetsThreshold: 'Meaningful ({{amount}} or more)',
      underThreshold: 'Small change (under {{amount}})',
      planEnded: 'Plan ended',
      nothingInPeriod: 'None in this period.',
      noDataConsent:
        'The patient has withdrawn data consent and cannot log exercises, so recent adherence may be understated.',
    },
    record: {
      fileName: 'record',
      guardian: 'Parent or guardian',
      license: 'Licensed in {{state}}',
      pain: 'Pain (0–10)',
      difficulty: 'Difficulty (1–5)',
      setsDone: 'Sets done',
      checkInNote: 'Note for the therapist',
      riskMethod: 'Fixed rules and an AI summary, for the therapist to review. Not a diagnosis.',
      risk: {
        low: 'Low risk',
        medium: 'Medium risk',
        high: 'High risk',
      },
      photo: 'Photo',
      photoOmitted: 'Photo left out for lack of space. It is still in Messages.',
      consents: {
        telehealth: 'Telehealth consent, version {{version}}',
        data: 'Data use consent, version {{version}}',
      },
    },
  },
};
