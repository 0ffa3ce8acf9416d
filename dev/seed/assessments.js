import { DAY_MS, HOUR_MS } from '../../functions/domain/time.js';
import { addDiagnosis, recordOutcome, submitAndAnalyzeCheckIn } from '../clinic/assessments.js';

const DIAGNOSIS_CODES = {
  ruth: ['Z96.651', 'Z47.1'],
  walter: ['I69.351', 'I69.320'],
  jose: ['M54.50'],
  gloria: ['Z96.652'],
  frank: ['M75.111'],
  amara: ['M54.41'],
  henry: ['R26.81', 'Z91.81'],
  margaret: ['M75.02', 'M18.11', 'M06.9'],
  tom: ['S52.501D'],
  lena: ['J38.2'],
  samuel: ['I69.320'],
};

const KNEE_FLEXION = {
  instrument: 'custom',
  customMeasure: { name: 'Knee flexion', unit: 'degrees', betterDirection: 'higher' },
};

const OUTCOME_DAYS_AGO = [55, 38, 21, 4];

// Columns: patient, therapist, measure, one score per entry of OUTCOME_DAYS_AGO.
const OUTCOMES = [
  ['ruth', 'pt', KNEE_FLEXION, [72, 91, 104, 113]],
  ['ruth', 'pt', { instrument: 'koosJr' }, [39.6, 47.5, 57.1, 66]],
  ['walter', 'pt', { instrument: 'berg' }, [31, 35, 38, 42]],
  ['walter', 'ot', { instrument: 'barthel' }, [55, null, null, 75]],
  ['jose', 'pt', { instrument: 'odi' }, [44, 42, 38, 36]],
  ['gloria', 'pt', { instrument: 'lefs' }, [28, null, 33, 24]],
  ['frank', 'pt', { instrument: 'quickDash' }, [52.3, null, null, null]],
  ['tom', 'ot', { instrument: 'quickDash' }, [61.4, null, null, 29.5]],
  ['lena', 'slp', { instrument: 'vhi10' }, [24, null, null, 19]],
];

const CHECK_INS = [
  {
    patient: 'ruth',
    daysAgo: 16,
    reviewer: 'pt',
    answers: {
      pain: 5,
      symptoms: ['swelling', 'poorSleep'],
      functionChange: 'same',
      mobility: 'veryHard',
    },
  },
  {
    patient: 'walter',
    daysAgo: 5,
    reviewer: 'slp',
    answers: {
      pain: 0,
      symptoms: ['tiredness'],
      mobility: 'slightlyHard',
      selfCare: 'veryHard',
      speechRating: 5,
    },
  },
  {
    patient: 'jose',
    daysAgo: 3,
    answers: {
      pain: 4,
      symptoms: ['stiffness'],
      functionChange: 'same',
      mobility: 'slightlyHard',
      barriers: ['noTime'],
    },
  },
  {
    patient: 'ruth',
    daysAgo: 2,
    reviewer: 'pt',
    note: 'The stairs are getting easier.',
    answers: { pain: 3, symptoms: ['stiffness', 'swelling'], mobility: 'slightlyHard' },
  },
  {
    patient: 'gloria',
    daysAgo: 1,
    note: 'The knee keeps me awake since we added the step-ups.',
    answers: {
      pain: 8,
      symptoms: ['swelling', 'poorSleep'],
      functionChange: 'worse',
      mobility: 'veryHard',
      barriers: ['painful'],
    },
  },
  {
    patient: 'henry',
    daysAgo: 1,
    note: 'I slipped in the bathroom. Nothing hurts, but it shook me.',
    answers: {
      urgentSigns: ['fall'],
      symptoms: ['dizziness'],
      functionChange: 'worse',
      mobility: 'veryHard',
    },
  },
];

const seedDiagnoses = (clinic, { patients }) =>
  Promise.all(
    Object.entries(DIAGNOSIS_CODES).map(async ([patientKey, codes]) => {
      const patient = patients[patientKey];
      for (const code of codes)
        await addDiagnosis(clinic, patient.programs[0].therapist, patient, code);
    }),
  );

const seedOutcomes = async (clinic, { patients, therapists, now }) => {
  for (const [index, daysAgo] of OUTCOME_DAYS_AGO.entries()) {
    clinic.setNow(now - daysAgo * DAY_MS);
    for (const [patientKey, therapistKey, measure, scores] of OUTCOMES) {
      if (scores[index] === null) continue;
      await recordOutcome(clinic, therapists[therapistKey], patients[patientKey], {
        ...measure,
        score: scores[index],
      });
    }
  }
};

const seedCheckIns = async (clinic, { patients, therapists, now }) => {
  for (const { patient, daysAgo, reviewer, ...input } of CHECK_INS) {
    clinic.setNow(now - daysAgo * DAY_MS);
    const checkIn = await submitAndAnalyzeCheckIn(clinic, patients[patient], input);
    if (!reviewer) continue;
    clinic.setNow(checkIn.createdAt + 3 * HOUR_MS);
    await clinic.call(therapists[reviewer], 'assessments.reviewCheckIn', { checkInId: checkIn.id });
  }
};

export const seedAssessments = async (clinic, sample) => {
  await seedDiagnoses(clinic, sample);
  await seedOutcomes(clinic, sample);
  await seedCheckIns(clinic, sample);
};
