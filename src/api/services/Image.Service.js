import { useActionMutation, useActionQuery } from '../hooks';
import { queryClient } from '../queryClient';
import { createQueryOptions } from '../queryOptions';

export const IMAGE_UPLOAD_TIMEOUT_MS = 90_000;

// A stored image never changes. `persist` keeps it, encrypted, for offline use.
const createCacheOptions = persist => ({ staleTime: 'static', meta: { persist } });

export const useStoredImage = ({ imageId, size, isPersisted }) =>
  useActionQuery('images.getImage', { imageId, size }, createCacheOptions(isPersisted));

/** Downloads the exercise photos of `plans` for offline use. Never rejects. */
export const prefetchPlanPhotos = plans =>
  Promise.all(
    plans
      .flatMap(plan => plan.imageIds)
      .map(imageId =>
        queryClient.prefetchQuery({
          ...createQueryOptions('images.getImage', { imageId, size: 'thumbnail' }),
          ...createCacheOptions(true),
        }),
      ),
  );

export const useUploadExercisePhoto = () =>
  useActionMutation('images.uploadExercisePhoto', {
    timeoutMs: IMAGE_UPLOAD_TIMEOUT_MS,
    meta: { skipInvalidation: true },
  });
