import { useCallback, useEffect, useRef, useState } from 'react';

// A fraction of the viewport's height.
const END_THRESHOLD = 0.2;
const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

/** Keeps a FlashList at its end, unless the user has scrolled away. Sending returns to the end. */
export const useThreadScroll = lastRow => {
  const listRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const scrollToEnd = useCallback(() => listRef.current.scrollToEnd({ animated: false }), []);
  const sendingRowId = lastRow.status === 'sending' ? lastRow.id : null;

  useEffect(() => {
    if (sendingRowId) scrollToEnd();
  }, [sendingRowId, scrollToEnd]);

  const handleScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAwayFromEnd(distanceToEnd > layoutMeasurement.height * END_THRESHOLD);
  };

  // FlashList does not follow the end when the keyboard or the composer shrinks its viewport.
  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.height < viewportHeightRef.current && !isAwayFromEnd) scrollToEnd();
    viewportHeightRef.current = layout.height;
  };

  const listProps = {
    ref: listRef,
    maintainVisibleContentPosition: CONTENT_POSITION,
    onScroll: handleScroll,
    onLayout: handleLayout,
  };
  return { isAwayFromEnd, scrollToEnd, listProps };
};
