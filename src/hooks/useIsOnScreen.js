import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import { useIsLocked } from '../store/lockStore';

const POLL_INTERVAL_MS = 500;

/** Whether the view is inside the window, on the focused screen of the unlocked, foreground app. */
export const useIsOnScreen = viewRef => {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const { height: windowHeight } = useWindowDimensions();
  const [isForeground, setIsForeground] = useState(true);
  const [isInWindow, setIsInWindow] = useState(true);
  const isScreenVisible = isFocused && isForeground && !isLocked;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsForeground(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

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
