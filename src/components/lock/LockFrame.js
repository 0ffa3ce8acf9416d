import { useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StatusBar,
  StyleSheet,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING } from '../../theme';
import BrandMark from '../brand/BrandMark';
import { Stack, Text } from '../ui';

const exitApp = () => {
  BackHandler.exitApp();
  return true;
};

/** The page of the lock's panels. They are outside the navigator, so they cannot use Screen. */
const LockFrame = ({ title, message, children }) => {
  // A hidden field would otherwise keep the focus and receive keystrokes.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // The back button would otherwise pop the hidden screen.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.page]}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaView style={styles.safeArea}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack gap="xl" style={styles.column}>
            <Stack align="center">
              <BrandMark />
              <Text role="heading" variant="title" align="center" color={COLORS.action}>
                {title}
              </Text>
              <Text align="center" isMuted>
                {message}
              </Text>
            </Stack>
            {children}
          </Stack>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { backgroundColor: COLORS.page },
  safeArea: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SIZES.gutter,
    paddingVertical: SPACING.xxl,
  },
  column: { width: '100%', maxWidth: SIZES.formWidth },
});

export default LockFrame;
