import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasReportableRisk } from '../../../functions/domain/checkIns/risk';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { COLORS } from '../../theme';
import { Card, Icon, IconWell, Row, Stack, StatusPill, Text } from '../ui';
import { RISK_APPEARANCES } from './riskAppearances';

const InsightCard = ({ checkIn }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useTimeFormat();
  const { id, status, risk, summary, createdAt, reviewedAt } = checkIn;

  return (
    <Card onPress={() => navigation.navigate('CheckInResult', { checkInId: id })}>
      <Row>
        <IconWell icon="clipboard-pulse-outline" />
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{formatRelativeDay(createdAt)}</Text>
          <Text variant="small" isMuted>
            {t('checkIn.card.caption')}
          </Text>
        </Stack>
        <Icon name="chevron-right" color={COLORS.textSecondary} />
      </Row>
      <Text numberOfLines={4} isMuted={status !== 'done'}>
        {status === 'done' ? summary : t(`checkIn.card.${status}`)}
      </Text>
      <Row gap="sm" canWrap>
        {hasReportableRisk(checkIn) && (
          <StatusPill label={t(`risk.${risk}.label`)} {...RISK_APPEARANCES[risk]} />
        )}
        {reviewedAt ? (
          <StatusPill tone="tint" icon="eye-check-outline" label={t('checkIn.review.done')} />
        ) : (
          <StatusPill icon="clock-outline" label={t('checkIn.review.waiting')} />
        )}
      </Row>
    </Card>
  );
};

export default InsightCard;
