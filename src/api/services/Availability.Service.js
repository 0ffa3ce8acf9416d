import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { doc, getDocFromServer, setDoc } from 'firebase/firestore';
import { parseAvailability } from '../../../functions/domain/visits/availability';
import { getBackend } from '../../config/runtime';
import { awaitFirestore } from '../client';

const getReference = therapistId => doc(getBackend().db, 'availability', therapistId);

const getQueryKey = therapistId => ['availability', therapistId];

export const useAvailability = therapistId =>
  useQuery({
    queryKey: getQueryKey(therapistId),
    queryFn: async () => {
      const snapshot = await awaitFirestore(getDocFromServer(getReference(therapistId)));
      return parseAvailability(snapshot.data());
    },
  });

export const useSaveAvailability = therapistId => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: availability => awaitFirestore(setDoc(getReference(therapistId), availability)),
    // The next edit builds on the cached value, so it cannot wait for the refetch.
    onSuccess: (_result, availability) =>
      queryClient.setQueryData(getQueryKey(therapistId), availability),
  });
};
