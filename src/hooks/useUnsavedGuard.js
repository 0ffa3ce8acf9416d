import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../utils/confirmDiscard';

/**
 * Asks before the screen is removed while `isDirty`. Returns `allowLeaving`, to call just before
 * navigating away after a save.
 */
export const useUnsavedGuard = isDirty => {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
};
