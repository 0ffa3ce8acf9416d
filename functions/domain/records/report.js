import { object, string } from 'yup';
import { Refusal } from '../Refusal.js';
import { createMessage, dateField, idField, languageField } from '../fields.js';
import { CHART_RANGES, getRangeStart } from '../monitoring/chartData.js';
import { isValidDate } from '../time.js';

export const REPORT_RANGES = [...CHART_RANGES, 'custom'];

const createCustomDateField = field =>
  string().when('range', { is: 'custom', then: () => field, otherwise: schema => schema.strip() });

const isNotBeforeFromDate = (toDate, { parent: { fromDate } }) =>
  !isValidDate(fromDate) || !isValidDate(toDate) || fromDate <= toDate;

export const reportSchema = object({
  patientId: idField.required(),
  language: languageField.required(),
  range: string().oneOf(REPORT_RANGES).required(),
  fromDate: createCustomDateField(dateField.required()),
  toDate: createCustomDateField(
    dateField.required().test('order', createMessage('reportDatesReversed'), isNotBeforeFromDate),
  ),
});

/** The inclusive dates of a report, limited to those from the chart's `firstDate` to `today`. */
export const resolveReportPeriod = (input, { firstDate, today }) => {
  const { fromDate, toDate } =
    input.range === 'custom'
      ? input
      : { fromDate: getRangeStart(input.range, today), toDate: today };
  if (fromDate > today) throw new Refusal('reportInFuture');
  if (toDate < firstDate) throw new Refusal('reportBeforeCare');
  return {
    fromDate: fromDate > firstDate ? fromDate : firstDate,
    toDate: toDate < today ? toDate : today,
  };
};

export const isInPeriod = (date, { fromDate, toDate }) => fromDate <= date && date <= toDate;
