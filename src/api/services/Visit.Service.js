import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { collection, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import { useEffect } from 'react';
import { OPEN_STATUSES } from '../../../functions/domain/visits/states';
import { getBackend, getDevice } from '../../config/runtime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { callAction } from '../client';
import { useActionMutation, useActionPages, useActionQuery } from '../hooks';
import { invalidateAllQueries } from '../queryClient';

const WATCHED_VISIT_COUNT = 40;

export const useVisitPages = period => useActionPages('visits.listVisits', { period });

export const useVisitsOnDates = dates =>
  useActionQuery(
    'visits.listVisitsOnDates',
    { dates },
    { enabled: dates.length > 0, placeholderData: keepPreviousData },
  );

export const useCancelVisit = () => useActionMutation('visits.cancelVisit');

export const useShareVisitEvent = () =>
  useMutation({
    mutationFn: async input =>
      getDevice().sharing.shareFile(await callAction('visits.exportVisitEvent', input)),
    meta: { skipInvalidation: true },
  });

// Only the fields that screens show, since a call updates its appointment's other fields often.
const serializeVisitStates = snapshot =>
  JSON.stringify(
    snapshot.docs.map(visitSnapshot => {
      const { status, startAt, endAt, patientJoinedAt, therapistJoinedAt } = visitSnapshot.data();
      return [visitSnapshot.id, status, startAt, endAt, patientJoinedAt, therapistJoinedAt];
    }),
  );

/** Refetches the focused screen when one of the user's soonest visits is added or changes. */
export const useVisitStatusListener = () => {
  const { id, role } = useCurrentUser();

  useEffect(() => {
    const openVisitsQuery = query(
      collection(getBackend().db, 'appointments'),
      where(`${role}Id`, '==', id),
      where('status', 'in', OPEN_STATUSES),
      orderBy('startAt'),
      limit(WATCHED_VISIT_COUNT),
    );
    let previousStates = null;
    const handleSnapshot = snapshot => {
      const states = serializeVisitStates(snapshot);
      if (previousStates !== null && states !== previousStates) invalidateAllQueries();
      previousStates = states;
    };
    // The listener fails when the account loses access. The refetch reports the reason.
    return onSnapshot(openVisitsQuery, handleSnapshot, () => invalidateAllQueries());
  }, [id, role]);
};
