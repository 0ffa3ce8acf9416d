// A therapist's own exercises and templates, read and written directly under the security rules.
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  collection,
  deleteDoc,
  doc,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getBackend } from '../../config/runtime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { awaitFirestore } from '../client';

const getReference = (collectionName, id) => doc(getBackend().db, collectionName, id);

const listOwnRecords = async (collectionName, therapistId) => {
  const ownRecords = query(
    collection(getBackend().db, collectionName),
    where('ownerTherapistId', '==', therapistId),
  );
  const { docs } = await awaitFirestore(getDocsFromServer(ownRecords));
  return docs
    .map(snapshot => ({ ...snapshot.data(), id: snapshot.id }))
    .sort((first, second) => second.updatedAt - first.updatedAt);
};

const useOwnRecords = collectionName => {
  const therapistId = useCurrentUser().id;
  return useQuery({
    queryKey: [collectionName, therapistId],
    queryFn: () => listOwnRecords(collectionName, therapistId),
    subscribed: useIsFocused(),
  });
};

const useSaveOwnRecord = collectionName => {
  const ownerTherapistId = useCurrentUser().id;
  return useMutation({
    mutationFn: ({ id, ...fields }) =>
      awaitFirestore(
        setDoc(getReference(collectionName, id), {
          ...fields,
          ownerTherapistId,
          updatedAt: Date.now(),
        }),
      ),
  });
};

export const useOwnExercises = () => useOwnRecords('exercises');

export const useSaveExercise = () => useSaveOwnRecord('exercises');

export const useSetExerciseArchived = () =>
  useMutation({
    mutationFn: ({ id, isArchived }) =>
      awaitFirestore(updateDoc(getReference('exercises', id), { isArchived })),
  });

export const useOwnTemplates = () => useOwnRecords('templates');

export const useSaveTemplate = () => useSaveOwnRecord('templates');

export const useDeleteTemplate = () =>
  useMutation({ mutationFn: id => awaitFirestore(deleteDoc(getReference('templates', id))) });
