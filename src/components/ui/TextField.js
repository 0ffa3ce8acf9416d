import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, FONTS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../theme';
import FieldFrame from './FieldFrame';

/** `trailing` is a control inside the right edge. Other props go to the TextInput. */
const TextField = ({ label, hint, errorText, trailing, onFocus, onBlur, style, ...props }) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorText={errorText} style={style}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(errorText) && styles.invalid]}>
        <TextInput
          aria-label={label}
          // Android casts this prop to String, so `false` would crash the native view.
          accessibilityHint={errorText || undefined}
          placeholderTextColor={COLORS.textSecondary}
          // iOS scrolls a focused multiline input above the keyboard only if it does not scroll itself.
          scrollEnabled={!props.multiline}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.sunken,
  },
  focused: {
    borderColor: COLORS.action,
    backgroundColor: COLORS.card,
    boxShadow: `0 0 0 3px ${COLORS.tintBorder}`,
  },
  invalid: { borderColor: COLORS.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: COLORS.text,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});

export default TextField;
