import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../theme';

const CallFrame = ({ children }) => {
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <SafeAreaView style={styles.content}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.callPage },
  content: { flex: 1, gap: SPACING.sm, padding: SPACING.md },
});

export default CallFrame;
