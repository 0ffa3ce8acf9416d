import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../theme';
import TabButton from './TabButton';

const BAR_PADDING = SPACING.xs;
const NARROW_WINDOW_WIDTH = 350;
const SLIDE_DURATION_MS = 200;

const FloatingTabBar = ({ state, descriptors, navigation, insets }) => {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const [pillIndex] = useState(() => new Animated.Value(state.index));

  const sideMargin = windowWidth < NARROW_WINDOW_WIDTH ? SPACING.xs : SPACING.md;
  const width = Math.min(windowWidth - 2 * sideMargin, SIZES.formWidth);
  const tabWidth = (width - 2 * BAR_PADDING) / state.routes.length;
  const bottom = Math.max(insets.bottom, SPACING.md);

  useEffect(() => reportHeight(SIZES.tabBar + bottom), [reportHeight, bottom]);

  useEffect(() => {
    Animated.timing(pillIndex, {
      toValue: state.index,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [pillIndex, state.index, isMotionReduced]);

  const translateX = pillIndex.interpolate({ inputRange: [0, 1], outputRange: [0, tabWidth] });

  return (
    <>
      <View style={[styles.backdrop, { height: bottom + RADII.hero }]} />
      <View role="tablist" style={[styles.bar, { width, bottom, left: (windowWidth - width) / 2 }]}>
        <Animated.View style={[styles.pill, { width: tabWidth, transform: [{ translateX }] }]} />
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name}
            isSelected={index === state.index}
            useBadgeCount={descriptors[route.key].options.useBadgeCount}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  // Hides the strip of scrolled content that would show, and take taps, below the bar.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: COLORS.page },
  bar: {
    ...SHADOWS.floating,
    position: 'absolute',
    flexDirection: 'row',
    minHeight: SIZES.tabBar,
    padding: BAR_PADDING,
    borderRadius: RADII.hero,
    backgroundColor: COLORS.card,
  },
  pill: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: RADII.card,
    backgroundColor: COLORS.tint,
  },
});

export default FloatingTabBar;
