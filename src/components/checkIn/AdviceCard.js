import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { getWarningSignLabel } from '../../../functions/domain/checkIns/warningSigns';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { showToast } from '../../store/noticeStore';
import { TONES } from '../../theme';
import MessageTherapistButton from '../message/MessageTherapistButton';
import { Button, Card, Icon, ReadAloudButton, Row, Stack, Text } from '../ui';

const CALL_911 = { scheme: 'tel', number: '911', icon: 'phone' };
const CALL_988 = { scheme: 'tel', number: '988', icon: 'phone' };
const TEXT_988 = { scheme: 'sms', number: '988', icon: 'message-text-outline' };

const APPEARANCES = {
  call911: { tone: 'danger', icon: 'alert-octagon', contacts: [CALL_911] },
  emergencyDepartment: { tone: 'danger', icon: 'hospital-box', contacts: [CALL_911] },
  crisisLine: { tone: 'danger', icon: 'hand-heart', contacts: [CALL_988, TEXT_988] },
  callDoctor: { tone: 'attention', icon: 'phone-alert', contacts: [CALL_911] },
  tellTherapist: { tone: 'attention', icon: 'message-alert', contacts: [CALL_911] },
};

const AdviceCard = ({ adviceId, signIds }) => {
  const { t, i18n } = useTranslation();
  const { primaryTherapistId } = useCurrentUser();
  const { tone, icon, contacts } = APPEARANCES[adviceId];
  const { color } = TONES[tone];
  const title = t(`advice.${adviceId}.title`);
  const message = t(`advice.${adviceId}.message`);

  const openContact = ({ scheme, number }) =>
    Linking.openURL(`${scheme}:${number}`).catch(() =>
      showToast(t('advice.cannotDial', { number })),
    );

  return (
    <Card tone={tone}>
      <Row>
        <Icon name={icon} size={36} color={color} />
        <Stack isFlexible>
          <Text role="heading" aria-level={2} variant="title" color={color}>
            {title}
          </Text>
        </Stack>
      </Row>
      {signIds.map(signId => (
        <Text key={signId} variant="bodyStrong">
          {getWarningSignLabel(signId, i18n.language)}
        </Text>
      ))}
      <Text>{message}</Text>
      {adviceId === 'tellTherapist' && (
        <MessageTherapistButton variant="filled" therapistId={primaryTherapistId} />
      )}
      {contacts.map(contact => (
        <Button
          key={contact.scheme}
          icon={contact.icon}
          label={t(`advice.contact.${contact.scheme}`, { number: contact.number })}
          variant={tone === 'danger' ? 'filled' : 'danger'}
          style={tone === 'danger' && { backgroundColor: color }}
          onPress={() => openContact(contact)}
        />
      ))}
      <ReadAloudButton variant="text" text={`${title}. ${message}`} />
    </Card>
  );
};

export default AdviceCard;
