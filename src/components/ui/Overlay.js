import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { removeOverlay, setOverlay } from '../../store/overlayStore';
import { COLORS, SPACING } from '../../theme';

const ENTRY_DURATION_MS = 180;

const OverlayPanel = ({ label, role, position, onClose, style, children }) => {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(SPACING.max));
  useBackButton(onClose);

  useEffect(() => {
    const timing = { toValue: 0, duration: ENTRY_DURATION_MS, useNativeDriver: true };
    Animated.timing(translateY, timing).start();
  }, [translateY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers a sheet's bottom inset.
      keyboardVerticalOffset={position === 'flex-end' ? -insets.bottom : 0}
      style={[styles.scrim, { justifyContent: position, paddingTop: insets.top + SPACING.xxl }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role={role}
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.panel, !isMotionReduced && { transform: [{ translateY }] }, style]}
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const OverlayPortal = props => {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id]);

  useLayoutEffect(() => {
    setOverlay(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <OverlayPanel {...props} />
        </NavigationRouteContext>
      </NavigationContext>,
    );
  });

  return null;
};

const ScreenOverlay = props => (useIsFocused() ? <OverlayPortal {...props} /> : null);

/**
 * Renders a modal panel in OverlayHost while its screen, if it has one, is focused. React Native's
 * Modal is avoided because iOS cannot present two at once, and one would cover the app lock.
 * Of the contexts between OverlayHost and the caller, only navigation's reach the children.
 */
const Overlay = props =>
  useContext(NavigationRouteContext) ? <ScreenOverlay {...props} /> : <OverlayPortal {...props} />;

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: COLORS.scrim },
  panel: { flexShrink: 1, backgroundColor: COLORS.card },
});

export default Overlay;
