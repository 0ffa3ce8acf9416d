import { getWarningSignLabel } from '../../../functions/domain/checkIns/warningSigns';
import i18n from '../../config/i18n';

const joinDistinct = texts => [...new Set(texts)].join(' / ');

const describePainPair = ({ logs }, alert, { language, formatRelativeDay }) => {
  const hasDeletedLog = logs.some(log => alert.deletedLogIds.includes(log.id));
  const details = [
    joinDistinct(logs.map(log => formatRelativeDay(log.date))),
    joinDistinct(logs.map(log => log.title[language])),
    hasDeletedLog && i18n.t('alerts.logDeleted'),
  ];
  return {
    headline: i18n.t('alerts.painPair', { first: logs[0].pain, second: logs[1].pain }),
    detail: details.filter(Boolean).join(' · '),
  };
};

/** Returns `{ headline, detail }` for one entry of `alert.evidence`. */
export const describeEvidence = (entry, alert, timeFormat) => {
  if (alert.kind === 'pain') return describePainPair(entry, alert, timeFormat);
  const { language, formatRelativeDay, formatTime } = timeFormat;
  const detail = `${formatRelativeDay(entry.at)} · ${formatTime(entry.at)}`;
  if (alert.kind === 'aiRisk') return { headline: i18n.t('alerts.highRiskCheckIn'), detail };
  const labels = entry.signIds.map(signId => getWarningSignLabel(signId, language));
  return { headline: labels.join('\n'), detail };
};
