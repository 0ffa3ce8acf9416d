import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isLowAdherence } from '../../../functions/domain/monitoring/adherence';
import { formatCalendarDate } from '../../../functions/domain/time';
import { COLORS, RADII } from '../../theme';
import { formatPercent } from '../../utils/formatFigure';
import { Card, Icon, Row, Stack, Text } from '../ui';

const HIGH_ADHERENCE_PERCENT = 80;

const getMessageKey = (percent, newPlanDay) => {
  if (percent >= HIGH_ADHERENCE_PERCENT) return 'high';
  if (newPlanDay) return 'newPlan';
  return isLowAdherence(percent) ? 'low' : 'medium';
};

/** The patient's past seven days. `figures.adherence.percent` must not be null. */
const WeekCard = ({ figures: { adherence, newPlanDay, days, today } }) => {
  const { t, i18n } = useTranslation();
  const formatWeekday = (date, pattern) => formatCalendarDate(date, pattern, i18n.language);
  return (
    <Card tone="tint" style={styles.card}>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="bodyStrong" color={COLORS.actionPressed}>
          {t('progress.pastWeek')}
        </Text>
        <Row align="baseline" gap="sm" canWrap>
          <Text variant="display">{formatPercent(adherence.percent)}</Text>
          <Text>{t('progress.doneOfDue', adherence)}</Text>
        </Row>
      </Stack>
      <Row gap="none">
        {days.map(({ date, logCount }) => (
          <Stack
            key={date}
            accessible
            role="img"
            aria-label={t('progress.dayLabel', {
              weekday: formatWeekday(date, 'dddd'),
              count: logCount,
            })}
            gap="xs"
            align="center"
            isFlexible
          >
            <Icon
              name={logCount > 0 ? 'check-circle' : 'circle-outline'}
              size={32}
              color={logCount > 0 ? COLORS.action : COLORS.inputBorder}
            />
            <Text variant="label" isMuted={date !== today} maxFontSizeMultiplier={1.2}>
              {formatWeekday(date, 'ddd')}
            </Text>
          </Stack>
        ))}
      </Row>
      <Text>
        {t(`progress.messages.${getMessageKey(adherence.percent, newPlanDay)}`, {
          day: newPlanDay,
        })}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADII.hero },
});

export default WeekCard;
