import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CallMessage from '../../components/call/CallMessage';
import { Button } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { describeError } from '../../utils/describeError';

const CLOSED_VISIT_TITLES = { cancelled: 'call.outcome.cancelled', no_show: 'call.outcome.noShow' };

const CallOutcome = ({
  appointmentId,
  outcome: { phase, error, visitStatus },
  peerName,
  onRejoin,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isEnded = phase === 'ended';
  const canWriteNote = role === 'therapist' && phase !== 'failed';

  return (
    <CallMessage
      personName={peerName}
      title={t(CLOSED_VISIT_TITLES[visitStatus] ?? `call.outcome.${phase}.title`)}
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
