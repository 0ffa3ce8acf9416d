import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../../../functions/domain/Refusal';
import { getDevice } from '../../config/runtime';
import { hasPin, savePin, verifyPin } from '../../store/lockPin';
import { unlockApp } from '../../store/lockStore';

const METHOD_QUERY_KEY = 'unlockMethod';
const LOCAL_MUTATION = { networkMode: 'always', gcTime: 0, meta: { skipInvalidation: true } };

// The PIN takes precedence: anyone can add a passcode to a phone that has none.
const getUnlockMethod = async userId => {
  if (await hasPin(userId)) return 'pin';
  return (await getDevice().biometrics.isAvailable()) ? 'device' : 'none';
};

/** `data` is 'device', 'pin' or 'none'. It is read again whenever `isLocked` changes. */
export const useUnlockMethod = (userId, isLocked) =>
  useQuery({
    queryKey: [METHOD_QUERY_KEY, userId, isLocked],
    queryFn: () => getUnlockMethod(userId),
    enabled: Boolean(userId),
    networkMode: 'always',
    gcTime: 0,
  });

export const useDeviceUnlock = () => {
  const { t } = useTranslation();
  return useMutation({
    ...LOCAL_MUTATION,
    mutationFn: () =>
      getDevice()
        .biometrics.authenticate({
          title: t('lock.promptTitle'),
          cancelLabel: t('common.cancel'),
          passcodeLabel: t('lock.usePasscode'),
        })
        .catch(() => Promise.reject(new Refusal('unlockFailed'))),
    onSuccess: isAuthenticated => {
      if (isAuthenticated) unlockApp();
    },
  });
};

export const usePinUnlock = userId =>
  useMutation({
    ...LOCAL_MUTATION,
    mutationFn: ({ pin }) => verifyPin(userId, pin),
    onSuccess: unlockApp,
  });

export const useSavePin = userId => {
  const queryClient = useQueryClient();
  return useMutation({
    ...LOCAL_MUTATION,
    mutationFn: ({ pin }) => savePin(userId, pin),
    onSuccess: () => queryClient.setQueriesData({ queryKey: [METHOD_QUERY_KEY, userId] }, 'pin'),
  });
};
