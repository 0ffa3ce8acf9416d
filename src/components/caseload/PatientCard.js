import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { COLORS } from '../../theme';
import { formatPercent } from '../../utils/formatFigure';
import { ALERT_STYLES } from '../alert/alertStyles';
import { Avatar, Card, ProgressBar, Row, Stack, StatusPill, Text } from '../ui';

const describeLastLog = (t, { formatDate }, { lastLogDate, daysSinceLastLog }) => {
  if (lastLogDate === null) return t('caseload.lastLog.never');
  if (daysSinceLastLog <= 0) return t('caseload.lastLog.today');
  if (daysSinceLastLog === 1) return t('caseload.lastLog.yesterday');
  return t('caseload.lastLog.earlier', {
    date: formatDate(lastLogDate, 'short'),
    dayCount: daysSinceLastLog,
  });
};

const listPills = (t, patient) =>
  [
    ...patient.alertKinds.map(kind => ({
      ...ALERT_STYLES[kind],
      label: t(`alerts.kinds.${kind}`),
    })),
    patient.hasDropoutSign && {
      tone: 'progress',
      icon: 'trending-down',
      label: t('caseload.dropoutSign'),
    },
    patient.newPlanDay && {
      tone: 'tint',
      label: t('caseload.newPlan', { day: patient.newPlanDay }),
    },
    patient.adherencePercent === null && { label: t('caseload.noPlan') },
    !patient.hasDataConsent && { label: t('patientDetail.consent.dataWithdrawn') },
    patient.status !== 'active' && { label: t(`patientDetail.account.${patient.status}`) },
  ].filter(Boolean);

const PatientCard = ({ patient }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeFormat = useTimeFormat();
  const { name, adherencePercent: percent } = patient;
  const color = patient.alertKinds.includes('adherence') ? COLORS.attention : COLORS.action;
  const adherenceLabel = percent !== null && t('caseload.adherence', { percent });
  const lastLog = describeLastLog(t, timeFormat, patient);
  const pills = listPills(t, patient);
  const labelParts = [name, ...pills.map(pill => pill.label), adherenceLabel, lastLog];
  return (
    <Card
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('PatientDetail', { patientId: patient.id })}
    >
      <Row>
        <Avatar name={name} />
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small" isMuted>
            {lastLog}
          </Text>
        </Stack>
        <Text variant="heading" color={percent === null ? COLORS.textSecondary : color}>
          {formatPercent(percent)}
        </Text>
      </Row>
      {percent !== null && <ProgressBar label={adherenceLabel} percent={percent} color={color} />}
      {pills.length > 0 && (
        <Row gap="sm" canWrap>
          {/* Index keys let FlashList recycle the pills with the row. */}
          {pills.map((pill, index) => (
            <StatusPill key={index} {...pill} />
          ))}
        </Row>
      )}
    </Card>
  );
};

export default memo(PatientCard);
