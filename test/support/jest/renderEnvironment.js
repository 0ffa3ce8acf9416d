import { render } from '@testing-library/react-native';
import * as ReactNative from 'react-native';
import { queryClient } from '../../../src/api/queryClient';

// React Native loads an export on first access. On a cold cache Babel needs many seconds for these,
// so they load here, where no test timeout runs.
const LAZY_EXPORT_NAMES = [
  'AccessibilityInfo',
  'ActivityIndicator',
  'AppState',
  'BackHandler',
  'I18nManager',
  'Image',
  'Keyboard',
  'KeyboardAvoidingView',
  'Linking',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'StatusBar',
  'Switch',
  'Text',
  'TextInput',
  'TouchableOpacity',
  'View',
  'useAnimatedValue',
  'useWindowDimensions',
];
LAZY_EXPORT_NAMES.forEach(name => ReactNative[name]);

// The first native-driven animation loads the native renderer in the same way.
const { Animated } = ReactNative;
const opacity = new Animated.Value(0);
const { unmount } = render(<Animated.View style={{ opacity }} />);
Animated.timing(opacity, { toValue: 1, useNativeDriver: true }).start();
unmount();

// A settled mutation otherwise starts a five-minute timer, which keeps Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false },
  mutations: { ...mutations, gcTime: Infinity },
});
