import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsScreenVisible } from './useIsScreenVisible';

const POLL_INTERVAL_MS = 500;

/** Whether the view is inside the window, on a visible screen. */
export const useIsOnScreen = viewRef => {
  const isScreenVisible = useIsScreenVisible();
  const { height: windowHeight } = useWindowDimensions();
  const [isInWindow, setIsInWindow] = useState(true);

  // A view gets no event when an ancestor scrolls it out of the window.
  useEffect(() => {
    if (!isScreenVisible) return undefined;
    const timer = setInterval(() => {
      viewRef.current?.measureInWindow((x, y, width, height) =>
        setIsInWindow(y + height > 0 && y < windowHeight),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenVisible, viewRef, windowHeight]);

  return isScreenVisible && isInWindow;
};
