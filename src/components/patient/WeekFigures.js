import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatPercent, NO_FIGURE } from '../../utils/formatFigure';
import { Card, Row, StatusPill, Text } from '../ui';

const MIN_CARD_WIDTH = 130;
const TREND_ICONS = { rising: 'trending-up', falling: 'trending-down', steady: 'trending-neutral' };
const ADHERENCE_TONES = { rising: 'success', falling: 'attention', steady: 'neutral' };
const PAIN_TONES = { rising: 'attention', falling: 'success', steady: 'neutral' };

/** Adherence and mean pain over the past seven days, each against the seven days before. */
const WeekFigures = ({ overview: { adherence, trends } }) => {
  const { t } = useTranslation();
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  const figures = [
    {
      title: t('patientDetail.adherence'),
      value: formatPercent(adherence.percent),
      caption:
        adherence.percent === null ? t('caseload.noPlan') : t('patientDetail.doneOfDue', adherence),
      direction: trends.adherence.direction,
      previous: formatPercent(trends.adherence.previous),
      tones: ADHERENCE_TONES,
    },
    {
      title: t('patientDetail.meanPain'),
      value: trends.pain.current ?? NO_FIGURE,
      caption: t(
        trends.pain.current === null ? 'patientDetail.noRecentLogs' : 'patientDetail.outOfTen',
      ),
      direction: trends.pain.direction,
      previous: trends.pain.previous,
      tones: PAIN_TONES,
    },
  ];
  return (
    <Row align="stretch" canWrap>
      {figures.map(({ title, value, caption, direction, previous, tones }) => (
        <Card key={title} gap="xs" style={[styles.card, { flexBasis }]}>
          <Text variant="label" isMuted>
            {title}
          </Text>
          <Text variant="display">{value}</Text>
          <Text variant="small" isMuted>
            {caption}
          </Text>
          {direction && (
            <StatusPill
              tone={tones[direction]}
              icon={TREND_ICONS[direction]}
              label={t('patientDetail.previousFigure', { previous })}
            />
          )}
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});

export default WeekFigures;
