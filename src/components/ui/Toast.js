import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dismissToast, useNoticeStore } from '../../store/noticeStore';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../theme';
import Text from './Text';

const DURATION_MS = 5000;
// Below the header, where neither the keyboard nor the tab bar can cover it.
const TOP_OFFSET = 72;

const Toast = () => {
  const toast = useNoticeStore(state => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(dismissToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
      <View role="status" style={styles.toast}>
        <Text variant="bodyStrong" color={COLORS.onAction} align="center">
          {toast.text}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SIZES.gutter,
    right: SIZES.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...SHADOWS.floating,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.text,
  },
});

export default Toast;
