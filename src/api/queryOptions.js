import { callAction } from './client';

export const createQueryOptions = (name, input = {}) => ({
  queryKey: [name, input],
  queryFn: () => callAction(name, input),
});

export const createPagesOptions = (name, input = {}) => ({
  queryKey: [name, input, 'pages'],
  queryFn: ({ pageParam }) => callAction(name, { ...input, cursor: pageParam }),
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
});
