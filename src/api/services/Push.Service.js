import { useMutation, useQuery } from '@tanstack/react-query';
import { doc, getDocFromServer, setDoc } from 'firebase/firestore';
import { DEFAULT_SETTINGS } from '../../../functions/domain/notifications/settings';
import { getBackend, getPushGateway } from '../../config/runtime';
import { awaitFirestore } from '../client';
import { registerPush } from '../pushRegistration';
import { queryClient } from '../queryClient';

const getSettingsReference = userId => doc(getBackend().db, 'settings', userId);

const getSettingsKey = userId => ['settings', userId];

/** A query, so that a failed registration repeats on reconnect and on return to the foreground. */
export const usePushRegistration = (userId, options) =>
  useQuery({
    queryKey: ['pushRegistration', userId],
    queryFn: () => registerPush(userId),
    enabled: getPushGateway() !== null,
    staleTime: 'static',
    ...options,
  });

export const usePushSettings = userId =>
  useQuery({
    queryKey: getSettingsKey(userId),
    queryFn: async () => {
      const snapshot = await awaitFirestore(getDocFromServer(getSettingsReference(userId)));
      return snapshot.data() ?? DEFAULT_SETTINGS;
    },
  });

export const useSavePushSettings = userId =>
  useMutation({
    mutationFn: settings => awaitFirestore(setDoc(getSettingsReference(userId), settings)),
    onSuccess: (_result, settings) => queryClient.setQueryData(getSettingsKey(userId), settings),
    meta: { skipInvalidation: true },
  });
