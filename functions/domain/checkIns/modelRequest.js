// The allow-list of what the model receives: choices, numbers and day offsets.
import { CUSTOM_INSTRUMENT } from '../outcomes/measures.js';
import { countDaysBetween } from '../time.js';
import { FOCUS_AREAS, REPLY_JSON_SCHEMA } from './modelReply.js';
import { listAnsweredQuestions } from './questions.js';

const LANGUAGE_NAMES = { en: 'US English', es: 'US Spanish, using "usted"' };

const buildInstructions = language =>
  [
    'You summarize one home rehabilitation check-in. The patient and their therapist both read it.',
    'The input is JSON. Pain runs from 0 (none) to 10, speechRating from 0 (very hard) to 10 (easy), and difficulty from 1 (easy) to 5. A dayOffset counts days from today. Null means no data.',
    `summary: two to four short sentences addressed to the patient, in plain ${LANGUAGE_NAMES[language]}. State only facts found in the input.`,
    'Do not diagnose, name medicines, promise recovery or change the exercise plan.',
    'risk: how soon the therapist should look. low is at the next visit, medium is within days, high is today. Never go below minimumRisk.',
    `focusAreas: one to three of ${FOCUS_AREAS.join(', ')}, the most important first.`,
    'Reply with one JSON object that has the keys summary, risk and focusAreas.',
  ].join('\n');

const selectAnswers = answers =>
  Object.fromEntries(listAnsweredQuestions(answers).map(({ id }) => [id, answers[id]]));

// A custom measure is left out because a therapist typed its name.
const selectOutcomes = (outcomeSeries, today) =>
  outcomeSeries
    .filter(series => series.instrument !== CUSTOM_INSTRUMENT)
    .map(series => ({
      instrument: series.instrument,
      betterDirection: series.betterDirection,
      baselineScore: series.baseline.score,
      latestScore: series.latest.score,
      dayOffset: countDaysBetween(today, series.latest.date),
    }));

export const buildModelRequest = ({ patient, checkIn, metrics, outcomeSeries, today }) => ({
  instructions: buildInstructions(checkIn.language),
  replySchema: REPLY_JSON_SCHEMA,
  input: {
    language: checkIn.language,
    disciplines: patient.disciplines,
    answers: selectAnswers(checkIn.answers),
    minimumRisk: checkIn.minimumRisk,
    exerciseMetrics: metrics,
    outcomes: selectOutcomes(outcomeSeries, today),
  },
});
