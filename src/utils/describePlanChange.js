import i18n from '../config/i18n';
import { formatAmount, formatDose, formatFrequency, formatSide } from './formatDose';

const translateChange = (key, values) => i18n.t(`planHistory.changes.${key}`, values);

const describeItemField = (field, { from, to }) => {
  const describeBoth = formatValue =>
    translateChange('fromTo', { from: formatValue(from).toLowerCase(), to: formatValue(to) });
  switch (field) {
    case 'amount':
      return describeBoth(formatAmount);
    case 'timesPerWeek':
      return describeBoth(({ timesPerWeek }) => formatFrequency(timesPerWeek));
    case 'side':
      return from.side ? describeBoth(({ side }) => formatSide(side)) : formatSide(to.side);
    case 'note':
      return translateChange(to.note ? 'note' : 'noteRemoved', { note: to.note });
    default:
      return translateChange('instructions');
  }
};

const listDetails = (change, formatDate) => {
  const { kind, fields, to } = change;
  switch (kind) {
    case 'added':
      return [`${formatDose(to)} · ${formatFrequency(to.timesPerWeek)}`];
    case 'edited':
      return fields.map(field => describeItemField(field, change));
    case 'precautions':
      return [to || translateChange('none')];
    case 'startDate':
    case 'endDate':
      return [to ? formatDate(to) : translateChange('none')];
    default:
      return [];
  }
};

/** Returns `{ title, details }` for one entry of `listPlanChanges`. */
export const describePlanChange = (change, formatDate) => {
  const exerciseTitle = change.title?.[i18n.language];
  return {
    title:
      change.kind === 'edited'
        ? exerciseTitle
        : translateChange(change.kind, { title: exerciseTitle }),
    details: listDetails(change, formatDate),
  };
};
