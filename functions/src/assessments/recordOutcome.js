import { Refusal } from '../../domain/Refusal.js';
import { averageActivityScores, getMeasure, roundScore } from '../../domain/outcomes/measures.js';
import { outcomeSchema, selfReportSchema } from '../../domain/outcomes/schema.js';
import { addToSeries, findSeries, MAX_SERIES_COUNT } from '../../domain/outcomes/series.js';
import { getDateInZone, toZonedMoment } from '../../domain/time.js';
import { assertCanSelfReport } from './eligibility.js';
import { readStoredSeries, writeStoredSeries } from './outcomeSeries.js';
import { findCreatedRecord, hashInput } from './repeatedRequest.js';

/** A score entered for an earlier `date` has no time of day, so it is recorded at noon. */
const getRecordedAt = ({ now, patient }, date) =>
  date === getDateInZone(now, patient.timezone)
    ? now
    : toZonedMoment(`${date} 12:00`, patient.timezone).valueOf();

/** `derivedFields` are not part of the request, so they may differ on a retry. */
const createOutcome = async (context, request, derivedFields) => {
  const { store, actor, patient, now } = context;
  const input = { ...request, ...derivedFields };
  const [existingOutcome, seriesList] = await Promise.all([
    findCreatedRecord(context, {
      collection: 'outcomes',
      input: request,
      conflictReason: 'outcomeExists',
    }),
    readStoredSeries(context, patient.id),
  ]);
  if (existingOutcome) return existingOutcome;

  const measureId = getMeasure(input).id;
  const series = findSeries(seriesList, measureId);
  if (!series && seriesList.length >= MAX_SERIES_COUNT) {
    throw new Refusal('tooManyMeasures', { max: MAX_SERIES_COUNT });
  }

  const fields = {
    patientId: patient.id,
    measureId,
    instrument: input.instrument,
    customMeasure: input.customMeasure ?? null,
    activities: input.activities ?? null,
    score: roundScore(input.score),
    date: input.date,
    recordedAt: getRecordedAt(context, input.date),
    recordedBy: actor.id,
    createdAt: now,
    isBaseline: !series || input.isBaseline,
    isError: false,
    inputHash: hashInput(request),
  };
  const outcome = { id: input.clientId, ...fields };
  store.create('outcomes', outcome.id, fields);
  if (series && outcome.isBaseline)
    store.update('outcomes', series.baseline.outcomeId, { isBaseline: false });
  const otherSeries = seriesList.filter(other => other !== series);
  writeStoredSeries(context, patient.id, [addToSeries(series, outcome), ...otherSeries]);
  return outcome;
};

export const recordOutcome = {
  roles: ['therapist'],
  scope: 'input',
  audit: { verb: 'create', recordType: 'outcome' },
  schema: outcomeSchema,
  run: (context, input) => {
    const { patient, now } = context;
    context.audit.recordId = input.clientId;
    if (input.date > getDateInZone(now, patient.timezone)) throw new Refusal('outcomeInFuture');
    if (input.date < patient.dob) throw new Refusal('outcomeBeforeBirth');
    return createOutcome(context, input);
  },
};

export const selfReportOutcome = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'create', recordType: 'outcome' },
  schema: selfReportSchema,
  run: (context, input) => {
    context.audit.recordId = input.clientId;
    assertCanSelfReport(context.patient);
    return createOutcome(context, input, {
      score: input.activities ? averageActivityScores(input.activities) : input.score,
      date: getDateInZone(context.now, context.patient.timezone),
      isBaseline: false,
    });
  },
};
