import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

export const TAB_NAMES = {
  patient: ['Home', 'Schedule', 'Exercises', 'Messages', 'Menu'],
  therapist: ['Caseload', 'Schedule', 'Library', 'Messages', 'Menu'],
  signedOut: [],
};

export const navigationRef = createNavigationContainerRef();

/** Opens a pushed screen or a tab from anywhere. Opening a tab closes the screens above it. */
export const navigateTo = (name, params) => {
  if (!navigationRef.isReady()) return;
  if (Object.values(TAB_NAMES).flat().includes(name)) {
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen: name, params }));
  } else {
    navigationRef.navigate(name, params);
  }
};
