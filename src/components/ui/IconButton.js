import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  neutral: { color: COLORS.text, backgroundColor: COLORS.sunken },
  tinted: { color: COLORS.action, backgroundColor: COLORS.tint },
  filled: { color: COLORS.onAction, backgroundColor: COLORS.action },
  danger: { color: COLORS.danger, backgroundColor: COLORS.dangerTint },
  plain: { color: COLORS.textSecondary },
};

/** `label` is required: it is the control's only accessible name. */
const IconButton = ({ icon, label, variant = 'neutral', isRound, isDisabled, style, ...props }) => {
  const { color, ...surface } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[
        styles.button,
        surface,
        isRound && styles.round,
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  round: { borderRadius: RADII.pill },
  disabled: { opacity: 0.4 },
});

export default IconButton;
