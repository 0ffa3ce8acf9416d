import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { callAction } from './client';
import { createPagesOptions, createQueryOptions } from './queryOptions';

export const useActionQuery = (name, input, options) =>
  useQuery({ ...createQueryOptions(name, input), subscribed: useIsFocused(), ...options });

/** For actions that take `cursor` and return `{ items, nextCursor }`. Adds the joined `items`. */
export const useActionPages = (name, input, options) => {
  const query = useInfiniteQuery({
    ...createPagesOptions(name, input),
    subscribed: useIsFocused(),
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);
  return { ...query, items };
};

export const useActionMutation = (name, { timeoutMs, ...options } = {}) =>
  useMutation({ mutationFn: input => callAction(name, input, { timeoutMs }), ...options });
