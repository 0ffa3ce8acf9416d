import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Button, Card, Row, Stack, StatusPill, Text } from '../ui';
import PlanChangeList from './PlanChangeList';

const PlanVersionCard = ({ plan, onOpen }) => {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  const title = t('plans.version', { version: plan.version });

  return (
    <Card role="group" aria-label={title}>
      <Stack gap="none">
        <Row justify="space-between" gap="sm" canWrap>
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          <StatusPill
            label={t(`plans.status.${plan.status}`)}
            tone={plan.status === 'active' ? 'success' : 'neutral'}
          />
        </Row>
        <Text variant="small" isMuted>
          {t(`disciplines.${plan.discipline}`)} · {plan.therapistName}
        </Text>
        <Text variant="small" isMuted>
          {t('planHistory.savedOn', { date: formatDate(plan.createdAt) })}
          {plan.status === 'ended' &&
            ` · ${t('planHistory.endedOn', { date: formatDate(plan.endedDate ?? plan.endDate) })}`}
        </Text>
      </Stack>
      <PlanChangeList changes={plan.changes} />
      <Button
        variant="tinted"
        label={t('planHistory.open', { count: plan.items.length })}
        onPress={onOpen}
      />
    </Card>
  );
};

export default PlanVersionCard;
