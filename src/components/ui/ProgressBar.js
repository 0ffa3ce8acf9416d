import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../theme';

/** `percent` is 0 to 100. `label` is the accessible name. */
const ProgressBar = ({
  label,
  percent,
  color = COLORS.action,
  trackColor = COLORS.track,
  style,
}) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(percent)}
    style={[styles.track, { backgroundColor: trackColor }, style]}
  >
    <View style={[styles.track, { width: `${percent}%`, backgroundColor: color }]} />
  </View>
);

const styles = StyleSheet.create({
  track: { height: SPACING.sm, borderRadius: RADII.pill, overflow: 'hidden' },
});

export default ProgressBar;
