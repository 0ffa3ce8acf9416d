import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../../theme';
import Touchable from './Touchable';

const PLAIN = { backgroundColor: COLORS.card, borderColor: COLORS.border };

/** White unless `tone` (a key of TONES) is given. With `onPress`, the whole card is a button. */
const Card = ({ tone, gap = 'md', style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  const { backgroundColor, borderColor } = TONES[tone] ?? PLAIN;
  return (
    <Container
      style={[styles.card, { backgroundColor, borderColor, gap: SPACING[gap] }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: { ...SHADOWS.card, padding: SPACING.lg, borderRadius: RADII.card, borderWidth: 1 },
});

export default Card;
