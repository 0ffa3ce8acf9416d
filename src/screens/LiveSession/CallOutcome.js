import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CallMessage from '../../components/call/CallMessage';
import { Button } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { describeError } from '../../utils/describeError';

const CallOutcome = ({ appointmentId, outcome: { phase, error }, peerName, onRejoin }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isEnded = phase === 'ended';
  const canWriteNote = role === 'therapist' && phase !== 'failed';

  return (
    <CallMessage
      personName={peerName}
      title={t(`call.outcome.${phase}.title`)}
      message={describeError(error) ?? t(`call.outcome.${phase}.message`)}
    >
      {!isEnded && <Button icon="video-outline" label={t('call.rejoin')} onPress={onRejoin} />}
      {canWriteNote && (
        <Button
          variant={isEnded ? 'filled' : 'inverse'}
          icon="note-edit-outline"
          label={t('call.writeNote')}
          onPress={() => navigation.replace('SessionNote', { appointmentId })}
        />
      )}
      <Button variant="inverse" label={t('common.done')} onPress={() => navigation.goBack()} />
    </CallMessage>
  );
};

export default CallOutcome;
