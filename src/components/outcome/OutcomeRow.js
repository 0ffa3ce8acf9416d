import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMeasure } from '../../../functions/domain/outcomes/measures';
import { canMarkAsError } from '../../../functions/domain/outcomes/permissions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Button, Card, Row, Stack, StatusPill, Text } from '../ui';
import OutcomeChange from './OutcomeChange';

const OutcomeRow = ({ outcome, onMarkError }) => {
  const { t, i18n } = useTranslation();
  const { formatDate } = useTimeFormat();
  const user = useCurrentUser();
  const { score, date, activities, change, isBaseline, isError } = outcome;
  const measure = getMeasure(outcome);
  const name = measure.name[i18n.language];
  const isSelfReported = outcome.recordedBy === outcome.patientId;

  return (
    <Card gap="xs">
      <Row align="flex-start">
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong" isMuted={isError}>
            {name}
          </Text>
          <Text variant="small" isMuted>
            {isSelfReported
              ? t('outcome.selfReportedOn', { date: formatDate(date) })
              : formatDate(date)}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end" style={styles.score}>
          <Text variant="heading" isMuted={isError} style={isError && styles.struckThrough}>
            {score}
          </Text>
          <Text variant="caption" align="right" isMuted>
            {measure.unit?.[i18n.language] ?? t('outcome.outOf', { max: measure.max })}
          </Text>
        </Stack>
      </Row>
      {activities && (
        <Text variant="small" isMuted>
          {activities.map(activity => `${activity.name}: ${activity.score}`).join(' · ')}
        </Text>
      )}
      <Row>
        <Stack isFlexible>
          {isBaseline && (
            <StatusPill tone="tint" icon="flag-outline" label={t('outcome.baseline')} />
          )}
          {isError && <StatusPill icon="cancel" label={t('outcome.error.label')} />}
          {change && <OutcomeChange change={change} />}
        </Stack>
        {!isError && canMarkAsError(user, outcome) && (
          <Button
            variant="text"
            label={t('outcome.error.action')}
            aria-label={t('outcome.error.actionFor', { name, score })}
            style={styles.action}
            onPress={() => onMarkError(outcome)}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  score: { maxWidth: '45%' },
  action: { maxWidth: '40%', paddingHorizontal: 0 },
  struckThrough: { textDecorationLine: 'line-through' },
});

export default OutcomeRow;
