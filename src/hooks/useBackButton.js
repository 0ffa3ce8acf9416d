import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { HiddenContentContext } from '../context/HiddenContentContext';

/** While `onBack` is set, Android's back button calls it, unless the app lock is showing. */
export const useBackButton = onBack => {
  const isContentHidden = useContext(HiddenContentContext);
  const isEnabled = Boolean(onBack);
  const handleBackPress = useEffectEvent(() => {
    if (isContentHidden) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
};
