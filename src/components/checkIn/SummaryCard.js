import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCheckInAnalysis } from '../../api/services/CheckIn.Service';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLORS } from '../../theme';
import { Button, Card, ErrorNotice, ReadAloudButton, Row, Stack, StatusPill, Text } from '../ui';

/** The model's part of a result: in progress, failed with Retry, or its summary and focus areas. */
const SummaryCard = ({ checkIn }) => {
  const { t } = useTranslation();
  const { status, error, retry } = useCheckInAnalysis(checkIn);
  const title = t(`checkIn.summary.${status}`);
  useAnnouncement(title);

  return (
    <Card>
      <Row>
        {status === 'pending' && <ActivityIndicator aria-hidden color={COLORS.action} />}
        <Stack isFlexible>
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
        </Stack>
      </Row>
      {status === 'pending' && <Text isMuted>{t('checkIn.summary.waitMessage')}</Text>}
      {status === 'failed' && (
        <>
          <Text>{`${t(`checkIn.failure.${checkIn.failureReason}`)} ${t('checkIn.summary.answersKept')}`}</Text>
          <ErrorNotice error={error} />
          <Button variant="outlined" icon="refresh" label={t('common.retry')} onPress={retry} />
        </>
      )}
      {status === 'done' && (
        <>
          <Text>{checkIn.summary}</Text>
          <Stack gap="sm">
            <Text variant="smallStrong" isMuted>
              {t('checkIn.summary.focusAreas')}
            </Text>
            <Row gap="sm" canWrap>
              {checkIn.focusAreas.map(focusArea => (
                <StatusPill
                  key={focusArea}
                  tone="tint"
                  icon="target"
                  label={t(`focusArea.${focusArea}`)}
                />
              ))}
            </Row>
          </Stack>
          <ReadAloudButton text={checkIn.summary} language={checkIn.language} />
        </>
      )}
    </Card>
  );
};

export default SummaryCard;
