import { useTranslation } from 'react-i18next';
import { getDevice } from '../../config/runtime';
import { requestConfirmation, showToast } from '../../store/noticeStore';
import { describeError } from '../../utils/describeError';
import { Row } from '../ui';
import DockButton from './DockButton';

const CallDock = ({ machine, call: { localStatus, localStream } }) => {
  const { t } = useTranslation();
  const { isMuted, isCameraOn } = localStatus;

  const offerSettings = async error => {
    const isConfirmed = await requestConfirmation({
      title: t('join.denied.camera.title'),
      message: describeError(error),
      confirmLabel: t('join.openSettings'),
    });
    if (isConfirmed) getDevice().permissions.openSettings();
  };

  return (
    <Row gap="xs" align="flex-start" justify="center">
      <DockButton
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={t(isMuted ? 'call.unmute' : 'call.mute')}
        variant={isMuted ? 'off' : 'on'}
        onPress={machine.toggleMute}
      />
      <DockButton
        icon={isCameraOn ? 'video' : 'video-off'}
        label={t(isCameraOn ? 'call.stopCamera' : 'call.startCamera')}
        variant={isCameraOn ? 'on' : 'off'}
        isDisabled={!localStream}
        onPress={() => machine.toggleCamera().catch(offerSettings)}
      />
      <DockButton
        icon="camera-flip"
        label={t('call.flip')}
        isDisabled={!isCameraOn}
        onPress={() => machine.flipCamera().catch(() => showToast(t('call.flipFailed')))}
      />
      <DockButton
        icon="phone-hangup"
        label={t('call.leave')}
        variant="hangUp"
        onPress={machine.leave}
      />
    </Row>
  );
};

export default CallDock;
