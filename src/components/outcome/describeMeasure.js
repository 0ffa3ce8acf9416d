import i18n from '../../config/i18n';

/** For example "0 to 80 · Higher is better", or "In seconds · Lower is better". */
export const describeMeasure = ({ min, max, unit, betterDirection }) => {
  const scale = unit
    ? i18n.t('outcome.inUnit', { unit: unit[i18n.language] })
    : i18n.t('outcome.range', { min, max });
  return `${scale} · ${i18n.t(`outcome.direction.${betterDirection}`)}`;
};
