import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  setDoc,
  startAfter,
  where,
} from 'firebase/firestore';
import { SECOND_MS } from '../../../functions/domain/time';
import { getBackend } from '../../config/runtime';
import { awaitAuth } from '../authErrors';
import { awaitFirestore } from '../client';

const PAGE_SIZE = 20;

const getReference = ticketId => doc(getBackend().db, 'tickets', ticketId);

const fetchTicketPage = async (userId, lastSnapshot) => {
  const pageQuery = query(
    collection(getBackend().db, 'tickets'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    ...(lastSnapshot ? [startAfter(lastSnapshot)] : []),
    limit(PAGE_SIZE),
  );
  const { docs } = await awaitFirestore(getDocsFromServer(pageQuery));
  return {
    items: docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id })),
    nextCursor: docs[PAGE_SIZE - 1] ?? null,
  };
};

// The rules compare `createdAt` with the server's clock, and the phone's clock can be wrong. A
// freshly issued token carries the server's time.
const fetchServerTime = async () => {
  const { claims } = await awaitAuth(getBackend().auth.currentUser.getIdTokenResult(true));
  return claims.iat * SECOND_MS;
};

const createTicket = async (userId, { clientId, category, text }) => {
  const reference = getReference(clientId);
  const createdAt = await fetchServerTime();
  const ticket = { userId, category, text, status: 'open', reply: null, createdAt };
  try {
    await awaitFirestore(setDoc(reference, ticket));
  } catch (error) {
    if (error.reason !== 'accessDenied') throw error;
    // The retry of a write that did arrive is denied as an update. Only then is this read allowed.
    await awaitFirestore(getDocFromServer(reference));
  }
};

export const useTicketPages = userId => {
  const ticketQuery = useInfiniteQuery({
    queryKey: ['tickets', userId],
    queryFn: ({ pageParam }) => fetchTicketPage(userId, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    staleTime: 0,
  });
  return { ...ticketQuery, items: ticketQuery.data?.pages.flatMap(page => page.items) };
};

export const useCreateTicket = userId =>
  useMutation({ mutationFn: input => createTicket(userId, input) });

export const useDeleteTicket = () =>
  useMutation({ mutationFn: ticketId => awaitFirestore(deleteDoc(getReference(ticketId))) });
