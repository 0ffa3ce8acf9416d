import i18n from '../config/i18n';

const DAILY_FREQUENCY_KEYS = { 7: 'dose.daily', 14: 'dose.twiceDaily' };

export const formatAmount = ({ sets, reps, holdSec }) => {
  const setsText = i18n.t('dose.sets', { count: sets });
  const duration = holdSec && i18n.t('dose.seconds', { count: holdSec });
  if (!reps) return `${setsText} × ${duration}`;
  const amount = `${setsText} × ${i18n.t('dose.reps', { count: reps })}`;
  return duration ? i18n.t('dose.withHold', { amount, duration }) : amount;
};

export const formatSide = side => i18n.t(`dose.sides.${side ?? 'none'}`);

/** For example "2 sets × 10 reps · Left side". */
export const formatDose = item =>
  item.side ? `${formatAmount(item)} · ${formatSide(item.side)}` : formatAmount(item);

export const formatFrequency = timesPerWeek =>
  i18n.t(DAILY_FREQUENCY_KEYS[timesPerWeek] ?? 'dose.weekly', { count: timesPerWeek });
