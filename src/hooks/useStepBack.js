import { useIsFocused } from '@react-navigation/native';
import { useBackButton } from './useBackButton';

/** For a screen with steps: while `onBack` is set, Android's back button calls it instead of leaving. */
export const useStepBack = onBack => useBackButton(useIsFocused() ? onBack : null);
