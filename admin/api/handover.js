import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { callAction } from '../../src/api/client';

/** Repeats `admin.continueHandover` until it is finished. `progress` is its latest reply. */
export const useHandover = userId => {
  const [progress, setProgress] = useState(null);
  const mutation = useMutation({
    mutationFn: async () => {
      let reply;
      do {
        reply = await callAction('admin.continueHandover', { userId });
        setProgress(reply);
      } while (!reply.isFinished);
    },
  });
  return { ...mutation, progress };
};
