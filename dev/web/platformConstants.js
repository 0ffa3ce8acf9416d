import { Platform } from 'react-native';

// react-native-gifted-charts reads this when imported. From 0.87 on it draws gradients with CSS.
Platform.constants = { reactNativeVersion: { major: 0, minor: 87, patch: 0 } };
