import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getJoinState, JOIN_LEAD_MINUTES } from '../../../functions/domain/visits/joinWindow';
import { useNow } from '../../hooks/useNow';
import { useIsOnline } from '../../store/connectivityStore';
import { Button, Stack, Text } from '../ui';

/** The one way into a call. While it is disabled, the line under it says why. */
const JoinButton = ({ visit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const joinState = getJoinState(visit, useNow());
  const canJoin = joinState === 'open' && isOnline;
  const disabledReason = joinState === 'open' ? 'offline' : joinState;

  return (
    <Stack gap="sm">
      <Button
        icon="video-outline"
        label={t('join.button')}
        isDisabled={!canJoin}
        onPress={() => navigation.navigate('LiveSession', { appointmentId: visit.id })}
      />
      {!canJoin && (
        <Text variant="small" align="center" isMuted>
          {t(`join.disabled.${disabledReason}`, { minutes: JOIN_LEAD_MINUTES })}
        </Text>
      )}
    </Stack>
  );
};

export default JoinButton;
