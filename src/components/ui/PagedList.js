import { FlashList } from '@shopify/flash-list';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { COLORS, SPACING } from '../../theme';
import { ContentPaddingContext } from './contentLayout';
import EmptyState from './EmptyState';
import ErrorNotice from './ErrorNotice';
import QueryState from './QueryState';
import RefetchErrorNotice from './RefetchErrorNotice';
import Stack from './Stack';

const Separator = () => <View style={styles.separator} />;

const getItemId = item => item.id;

/**
 * A list over `query`, the result of useActionPages or useActionQuery. `items` overrides
 * `query.items`, `empty` holds EmptyState props, and other props go to the FlashList.
 */
const PagedList = ({ query, items = query.items, header, footer, empty, skeleton, ...props }) => {
  const { t } = useTranslation();
  const contentPadding = useContext(ContentPaddingContext);
  const refreshProps = usePullToRefresh(query.refetch);
  // In an empty list, QueryState shows this error.
  const hasRefetchError = query.isRefetchError && items?.length > 0;

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };

  return (
    <FlashList
      data={items ?? []}
      keyExtractor={getItemId}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        header || hasRefetchError ? (
          <Stack style={styles.header}>
            {hasRefetchError && <RefetchErrorNotice query={query} />}
            {header}
          </Stack>
        ) : null
      }
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty && <EmptyState {...empty} />}
        </QueryState>
      }
      ListFooterComponent={
        <Stack style={styles.footer}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={COLORS.action} />
          )}
          {query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={loadNextPage} />}
          {footer}
        </Stack>
      }
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
      {...refreshProps}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
  footer: { paddingTop: SPACING.md },
});

export default PagedList;
