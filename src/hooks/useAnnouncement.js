import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { HiddenContentContext } from '../context/HiddenContentContext';

/** Has the screen reader speak `text` when it appears or changes. iOS has no live regions. */
export const useAnnouncement = text => {
  const isHidden = useContext(HiddenContentContext);
  useEffect(() => {
    if (text && !isHidden) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isHidden]);
};
