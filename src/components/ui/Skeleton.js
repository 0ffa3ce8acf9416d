import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../theme';

const Skeleton = ({ width = '100%', height = 16, radius = RADII.chip, style }) => (
  <View style={[styles.block, { width, height, borderRadius: radius }, style]} />
);

const styles = StyleSheet.create({
  block: { backgroundColor: COLORS.track },
});

export default Skeleton;
