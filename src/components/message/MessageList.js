import { FlashList } from '@shopify/flash-list';
import { useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReadReceipt } from '../../hooks/useReadReceipt';
import { useThreadScroll } from '../../hooks/useThreadScroll';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { SHADOWS, SPACING } from '../../theme';
import { Button } from '../ui';
import { ContentPaddingContext } from '../ui/contentLayout';
import MessageBubble from './MessageBubble';
import MessageDivider from './MessageDivider';
import PhotoViewer from './PhotoViewer';

// A row counts when it is wholly visible, or fills a tenth of the viewport.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10 };

const getRowId = row => row.id;

const getRowType = row => ((row.image ?? row.attachment) ? 'photo' : 'text');

const getLastReceivedSequence = rows =>
  rows.reduce((sequence, row) => (row.isOwn ? sequence : Math.max(sequence, row.sequence)), 0);

/** Opens at the first message after `readSequence`, and sends receipts for what it shows. */
const MessageList = ({ parties, rows, readSequence, otherPartyName, onStartReached, onRetry }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useTimeFormat();
  const { paddingHorizontal } = useContext(ContentPaddingContext);
  const [firstUnreadIndex] = useState(() =>
    rows.findIndex(row => !row.isOwn && row.sequence > readSequence),
  );
  const [firstUnreadId] = useState(rows[firstUnreadIndex]?.id);
  const [initialLastSequence] = useState(() => getLastReceivedSequence(rows));
  const [viewableSequence, setViewableSequence] = useState(0);
  const [openImageId, setOpenImageId] = useState(null);
  const { isAwayFromEnd, scrollToEnd, listProps } = useThreadScroll(rows.at(-1));
  useReadReceipt(parties, { viewableSequence, readSequence });

  const seenSequence = Math.max(viewableSequence, readSequence);
  // A list that opens at its first row emits no scroll event, so `isAwayFromEnd` stays false.
  const hasInitialUnreadBelow = viewableSequence > 0 && initialLastSequence > seenSequence;
  const hasUnreadBelow =
    hasInitialUnreadBelow || (isAwayFromEnd && getLastReceivedSequence(rows) > seenSequence);

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) =>
      setViewableSequence(getLastReceivedSequence(viewableItems.map(({ item }) => item))),
    [],
  );

  const renderRow = ({ item: row }) => {
    const isFirstUnread = row.id === firstUnreadId;
    const dividerLabels = [
      row.isFirstOfDay && formatRelativeDay(row.createdAt),
      isFirstUnread && t('messages.unreadDivider'),
    ].filter(Boolean);
    return (
      <View style={[styles.row, { paddingHorizontal }]}>
        {dividerLabels.length > 0 && (
          <MessageDivider label={dividerLabels.join(' · ')} isEmphasized={isFirstUnread} />
        )}
        <MessageBubble
          {...row}
          otherPartyName={otherPartyName}
          onOpenPhoto={setOpenImageId}
          onRetry={onRetry}
        />
      </View>
    );
  };

  return (
    <>
      <FlashList
        {...listProps}
        testID="message-list"
        data={rows}
        keyExtractor={getRowId}
        getItemType={getRowType}
        renderItem={renderRow}
        initialScrollIndex={firstUnreadId ? firstUnreadIndex : undefined}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
      />
      {hasUnreadBelow && (
        <Button
          variant="tinted"
          icon="arrow-down"
          label={t('messages.showNewest')}
          onPress={scrollToEnd}
          style={styles.newestButton}
        />
      )}
      {openImageId && <PhotoViewer imageId={openImageId} onClose={() => setOpenImageId(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  newestButton: {
    ...SHADOWS.floating,
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
  },
});

export default MessageList;
