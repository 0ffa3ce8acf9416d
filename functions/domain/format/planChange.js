import { formatAmount, formatDose, formatFrequency, formatSide } from './dose.js';

const describeItemField = (field, { from, to }, format) => {
  const { t } = format;
  const describeBoth = formatValue =>
    t('planHistory.changes.fromTo', { from: formatValue(from).toLowerCase(), to: formatValue(to) });
  const formatItemSide = item => formatSide(item.side, format);
  switch (field) {
    case 'amount':
      return describeBoth(item => formatAmount(item, format));
    case 'timesPerWeek':
      return describeBoth(item => formatFrequency(item.timesPerWeek, format));
    case 'side':
      return from.side ? describeBoth(formatItemSide) : formatItemSide(to);
    case 'note':
      return t(`planHistory.changes.${to.note ? 'note' : 'noteRemoved'}`, { note: to.note });
    default:
      return t('planHistory.changes.instructions');
  }
};

const listDetails = (change, format) => {
  const { kind, fields, to } = change;
  switch (kind) {
    case 'added':
      return [`${formatDose(to, format)} · ${formatFrequency(to.timesPerWeek, format)}`];
    case 'edited':
      return fields.map(field => describeItemField(field, change, format));
    case 'precautions':
      return [to || format.t('planHistory.changes.none')];
    case 'startDate':
    case 'endDate':
      return [to ? format.formatDate(to) : format.t('planHistory.changes.none')];
    default:
      return [];
  }
};

/** Returns `{ title, details }` for one entry of `listPlanChanges`. */
export const describePlanChange = (change, format) => {
  const exerciseTitle = change.title?.[format.language];
  return {
    title:
      change.kind === 'edited'
        ? exerciseTitle
        : format.t(`planHistory.changes.${change.kind}`, { title: exerciseTitle }),
    details: listDetails(change, format),
  };
};
