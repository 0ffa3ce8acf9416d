const DAILY_FREQUENCY_KEYS = { 7: 'dose.daily', 14: 'dose.twiceDaily' };

export const formatAmount = ({ sets, reps, holdSec }, { t }) => {
  const setsText = t('dose.sets', { count: sets });
  const duration = holdSec && t('dose.seconds', { count: holdSec });
  if (!reps) return `${setsText} × ${duration}`;
  const amount = `${setsText} × ${t('dose.reps', { count: reps })}`;
  return duration ? t('dose.withHold', { amount, duration }) : amount;
};

export const formatSide = (side, { t }) => t(`dose.sides.${side ?? 'none'}`);

/** For example "2 sets × 10 reps · Left side". */
export const formatDose = (item, format) => {
  const amount = formatAmount(item, format);
  return item.side ? `${amount} · ${formatSide(item.side, format)}` : amount;
};

export const formatFrequency = (timesPerWeek, { t }) =>
  t(DAILY_FREQUENCY_KEYS[timesPerWeek] ?? 'dose.weekly', { count: timesPerWeek });
