import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndSession } from '../../api/services/Session.Service';
import { getDevice } from '../../config/runtime';
import { useIsInCall } from '../../store/callStore';
import { useIsOnline } from '../../store/connectivityStore';
import { Button, ErrorNotice, Notice } from '../ui';
import DeviceUnlock from './DeviceUnlock';
import LockFrame from './LockFrame';
import PinUnlock from './PinUnlock';

const SignOutConfirmation = ({ onCancel }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const endSession = useEndSession();
  return (
    <Notice
      role="alert"
      tone="attention"
      title={t('lock.signOutTitle')}
      message={t(isOnline ? 'lock.signOutMessage' : 'lock.signOutOffline')}
    >
      <Button
        variant="danger"
        label={t('lock.signOut')}
        isLoading={endSession.isPending}
        onPress={() => endSession.mutate()}
      />
      <Button
        variant="outlined"
        label={t('common.cancel')}
        isDisabled={endSession.isPending}
        onPress={onCancel}
      />
    </Notice>
  );
};

const UnlockPanel = ({ userId, methodQuery }) => {
  const { t } = useTranslation();
  const isInCall = useIsInCall();
  const [isConfirming, setIsConfirming] = useState(false);
  const method = methodQuery.data;

  useEffect(() => {
    getDevice().speech.stop();
  }, []);

  return (
    <LockFrame title={t('lock.title')} message={method && t(`lock.instructions.${method}`)}>
      {isInCall && (
        <Notice
          icon="video-outline"
          title={t('lock.inCallTitle')}
          message={t('lock.inCallMessage')}
        />
      )}
      {methodQuery.isError && (
        <ErrorNotice error={methodQuery.error} onRetry={() => methodQuery.refetch()} />
      )}
      {method === 'device' && <DeviceUnlock />}
      {method === 'pin' && <PinUnlock userId={userId} />}
      {isConfirming ? (
        <SignOutConfirmation onCancel={() => setIsConfirming(false)} />
      ) : (
        <Button
          variant={method === 'none' ? 'filled' : 'text'}
          label={t('lock.signInAgain')}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </LockFrame>
  );
};

export default UnlockPanel;
