import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getCancelRefusalReason,
  getRescheduleRefusalReason,
  isInsideNoticePeriod,
} from '../../../functions/domain/visits/changePolicy';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../store/connectivityStore';
import { SPACING } from '../../theme';
import JoinButton from '../call/JoinButton';
import MessageTherapistButton from '../message/MessageTherapistButton';
import { Button, IconButton, Row, Text } from '../ui';

const OpenVisitActions = ({ visit, now, isExporting, onCancel, onExport }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();
  const cancelRefusalReason = getCancelRefusalReason(visit, role, now);
  const exportProps = {
    icon: 'calendar-plus',
    label: t('schedule.addToCalendar'),
    onPress: () => onExport(visit),
  };

  return (
    <>
      {isInsideNoticePeriod(visit.startAt, now) && <JoinButton visit={visit} />}
      {!cancelRefusalReason && (
        <Row gap="sm" canWrap>
          {!getRescheduleRefusalReason(visit, role, now) && (
            <Button
              variant="outlined"
              label={t('schedule.reschedule')}
              isFlexible
              style={styles.button}
              isDisabled={!isOnline}
              onPress={() => navigation.navigate('Booking', { appointmentId: visit.id })}
            />
          )}
          <Button
            variant="danger"
            label={t('common.cancel')}
            isFlexible
            style={styles.button}
            isDisabled={!isOnline}
            onPress={() => onCancel(visit)}
          />
          {role === 'therapist' && (
            <IconButton variant="tinted" isDisabled={!isOnline || isExporting} {...exportProps} />
          )}
        </Row>
      )}
      {cancelRefusalReason === 'visitTooSoonToChange' && (
        <>
          <Text variant="small" isMuted>
            {t('errors.visitTooSoonToChange')}
          </Text>
          <MessageTherapistButton therapistId={visit.therapistId} />
        </>
      )}
      {role === 'patient' && visit.startAt > now && (
        <Button variant="text" isDisabled={!isOnline} isLoading={isExporting} {...exportProps} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.sm },
});

export default OpenVisitActions;
