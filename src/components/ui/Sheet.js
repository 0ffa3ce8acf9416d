import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import { confirmDiscard } from '../../utils/confirmDiscard';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/**
 * A bottom sheet. While `isDirty`, dismissing it asks first. With `isScrollable={false}` it takes
 * the full height, for a PagedList child.
 */
const Sheet = ({
  isVisible = true,
  title,
  onClose,
  footer,
  isDirty = false,
  isScrollable = true,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  const dismissSheet = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  return (
    <Overlay
      role="dialog"
      label={title}
      position="flex-end"
      onClose={dismissSheet}
      style={[styles.sheet, !isScrollable && styles.fullHeight, { paddingBottom: insets.bottom }]}
    >
      <Row style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={dismissSheet} />
      </Row>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fullHeight}>{children}</View>
      )}
      {footer && (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      )}
    </Overlay>
  );
};

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: SIZES.formWidth + 2 * SIZES.gutter,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  fullHeight: { flex: 1 },
  header: { paddingHorizontal: SIZES.gutter, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  title: { flex: 1 },
  content: { gap: SPACING.lg, padding: SIZES.gutter, paddingTop: SPACING.sm },
  footer: {
    paddingHorizontal: SIZES.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
});

export default Sheet;
