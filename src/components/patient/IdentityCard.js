import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Avatar, Card, Row, Stack, StatusPill, Text } from '../ui';
import PatientActions from './PatientActions';

const WITHDRAWN_STYLE = { tone: 'attention', icon: 'shield-off-outline' };

const listPills = (t, { status, consentTelehealth, consentData, language }, viewerLanguage) =>
  [
    status !== 'active' && {
      tone: 'danger',
      icon: 'account-off-outline',
      label: t(`patientDetail.account.${status}`),
    },
    consentTelehealth &&
      consentData && {
        tone: 'success',
        icon: 'shield-check-outline',
        label: t('patientDetail.consent.onFile'),
      },
    !consentTelehealth && {
      ...WITHDRAWN_STYLE,
      label: t('patientDetail.consent.telehealthWithdrawn'),
    },
    !consentData && { ...WITHDRAWN_STYLE, label: t('patientDetail.consent.dataWithdrawn') },
    language !== viewerLanguage && { icon: 'translate', label: t(`languages.${language}`) },
  ].filter(Boolean);

const IdentityCard = ({ patient }) => {
  const { t } = useTranslation();
  const { language, formatDate } = useTimeFormat();
  return (
    <Card>
      <Row>
        <Avatar name={patient.name} size={52} />
        <Stack gap="xs" isFlexible>
          <Text variant="bodyStrong">
            {t('patientDetail.ageAndBirthDate', {
              age: patient.age,
              date: formatDate(patient.dob),
            })}
          </Text>
          {Boolean(patient.guardianName) && (
            <Text variant="small" isMuted>
              {t('patientDetail.guardian', { name: patient.guardianName })}
            </Text>
          )}
          <Row gap="xs" canWrap>
            {listPills(t, patient, language).map(pill => (
              <StatusPill key={pill.label} {...pill} />
            ))}
          </Row>
        </Stack>
      </Row>
      <PatientActions patientId={patient.id} />
    </Card>
  );
};

export default IdentityCard;
