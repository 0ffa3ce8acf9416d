import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isVisitOpen } from '../../../functions/domain/visits/states';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { COLORS } from '../../theme';
import { Button, Card, Icon, Text, Touchable } from '../ui';
import OpenVisitActions from './OpenVisitActions';
import { getOtherPartyName } from './otherParty';
import VisitParty from './VisitParty';
import VisitTimeRow from './VisitTimeRow';

const getCancellerKey = ({ cancelledBy, patientId, therapistId }, user) => {
  if (cancelledBy === user.id) return 'self';
  return [patientId, therapistId].includes(cancelledBy) ? 'otherParty' : 'clinic';
};

/** `actionProps` go to OpenVisitActions. */
const VisitCard = ({ visit, ...actionProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isTherapist = user.role === 'therapist';
  const isNoteDue = isTherapist && visit.isNoteDue;

  return (
    <Card>
      <VisitTimeRow visit={visit} />
      {isTherapist ? (
        <Touchable
          onPress={() => navigation.navigate('PatientDetail', { patientId: visit.patientId })}
        >
          <VisitParty
            visit={visit}
            trailing={<Icon name="chevron-right" color={COLORS.textSecondary} />}
          />
        </Touchable>
      ) : (
        <VisitParty visit={visit} />
      )}
      {isVisitOpen(visit) && <OpenVisitActions visit={visit} {...actionProps} />}
      {visit.status === 'cancelled' && (
        <Text variant="small" isMuted>
          {t(`schedule.cancelledBy.${getCancellerKey(visit, user)}`, {
            name: getOtherPartyName(visit, user),
          })}
        </Text>
      )}
      {(isNoteDue || visit.hasSignedNote) && (
        <Button
          variant={isNoteDue ? 'outlined' : 'tinted'}
          icon={isNoteDue ? 'pencil-outline' : 'file-document-outline'}
          label={t(isNoteDue ? 'schedule.writeNote' : 'schedule.readNote')}
          onPress={() => navigation.navigate('SessionNote', { appointmentId: visit.id })}
        />
      )}
    </Card>
  );
};

export default VisitCard;
