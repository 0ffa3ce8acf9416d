// The app's hooks in src/api/hooks.js depend on React Navigation's focus, so these replace them.
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { callAction } from '../../src/api/client';
import { createPagesOptions, createQueryOptions } from '../../src/api/queryOptions';

export const useActionQuery = (name, input, options) =>
  useQuery({ ...createQueryOptions(name, input), staleTime: 0, ...options });

/** For actions that take `cursor` and return `{ items, nextCursor }`. Adds the joined `items`. */
export const useActionPages = (name, input, options) => {
  const query = useInfiniteQuery({ ...createPagesOptions(name, input), staleTime: 0, ...options });
  return { ...query, items: query.data?.pages.flatMap(page => page.items) ?? [] };
};

export const useActionMutation = (name, options) =>
  useMutation({ mutationFn: input => callAction(name, input), ...options });
