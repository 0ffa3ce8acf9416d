import { useTranslation } from 'react-i18next';
import { listLicenseStates } from '../../../functions/domain/calls/licensure';
import { formatPhone } from '../../../functions/domain/formatPhone';
import { getRegionName } from '../../../functions/domain/regions';
import { formatCalendarDate } from '../../../functions/domain/time';
import { formatDisciplines } from '../../utils/formatDisciplines';
import { Avatar, Button, Card, Row, Stack, Text } from '../ui';

const DetailsCard = ({ user, onEdit }) => {
  const { t, i18n } = useTranslation();
  const isTherapist = user.role === 'therapist';
  const licenseStates = isTherapist ? listLicenseStates(user) : [];
  const details = Object.entries({
    dob: user.dob && formatCalendarDate(user.dob, 'LL', i18n.language),
    guardian: user.guardianName,
    phone: user.phone && formatPhone(user.phone),
    disciplines: formatDisciplines(user.disciplines),
    licenseStates: licenseStates.map(state => getRegionName(state, i18n.language)).join(', '),
    boardCertified: isTherapist && t(user.boardCertified ? 'common.yes' : 'common.no'),
  }).filter(([, value]) => value);

  return (
    <Card>
      <Row>
        <Avatar name={user.name} size={56} />
        <Stack isFlexible>
          <Text variant="heading">{user.name}</Text>
        </Stack>
      </Row>
      {details.map(([key, value]) => (
        <Stack key={key} gap="none" accessible>
          <Text variant="small" isMuted>
            {t(`account.${key}`)}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </Stack>
      ))}
      {isTherapist && (
        <Text variant="small" isMuted>
          {t('profile.credentialsHint')}
        </Text>
      )}
      <Button variant="tinted" icon="pencil-outline" label={t('profile.edit')} onPress={onEdit} />
    </Card>
  );
};

export default DetailsCard;
