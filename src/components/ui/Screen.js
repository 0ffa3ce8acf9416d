import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { COLORS, SIZES, SPACING } from '../../theme';
import { ContentPaddingContext } from './contentLayout';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every screen. `header` replaces the title row, and `footer` stays above the
 * keyboard. Pass `isScrollable={false}` when the child is a PagedList or scrolls by itself.
 */
const Screen = ({
  title,
  subtitle,
  headerAction,
  header,
  footer,
  onBack,
  onRefresh,
  scrollRef,
  isForm = false,
  isScrollable = true,
  children,
}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const refreshProps = usePullToRefresh(onRefresh);

  const canGoBack = tabBarHeight === undefined && navigation.canGoBack();
  const bottomInset = tabBarHeight ?? insets.bottom;
  const paddingHorizontal = Math.max(
    SIZES.gutter + Math.max(insets.left, insets.right),
    (width - (isForm ? SIZES.formWidth : SIZES.contentWidth)) / 2,
  );
  const contentPadding = {
    paddingHorizontal,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl + (footer ? 0 : bottomInset),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the footer's bottom inset.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      {header || title ? (
        <View style={[styles.header, { paddingHorizontal, paddingTop: insets.top + SPACING.sm }]}>
          {header ?? (
            <ScreenHeader
              title={title}
              subtitle={subtitle}
              action={headerAction}
              onBack={onBack ?? (canGoBack && (() => navigation.goBack()))}
            />
          )}
        </View>
      ) : (
        <View style={{ height: insets.top }} />
      )}
      <OfflineBanner />
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          contentContainerStyle={[styles.content, contentPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <ContentPaddingContext value={contentPadding}>
          <View style={styles.body}>{children}</View>
        </ContentPaddingContext>
      )}
      {footer && (
        <View
          style={[styles.footer, { paddingHorizontal, paddingBottom: bottomInset + SPACING.md }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  header: {
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
});

export default Screen;
