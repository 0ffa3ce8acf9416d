jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(() => ({ languageTag: 'en' })),
  getTimeZone: jest.fn(() => 'America/New_York'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('firebase/auth', () => require('./firebaseDoubles').auth);
jest.mock('firebase/firestore', () => require('./firebaseDoubles').firestore);
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-sortables', () => require('./sortablesDouble'));
jest.mock('react-native-reanimated', () => ({ useAnimatedRef: require('react').useRef }));
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: require('react-native').View,
}));
require('./failOnConsole');
