import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

/** A column. `gap` is a key of SPACING, or 'none'. `isFlexible` fills the remaining space. */
const Stack = ({ gap = 'md', align, justify, isFlexible = false, style, ...props }) => (
  <View
    style={[
      { gap: SPACING[gap], alignItems: align, justifyContent: justify },
      isFlexible && styles.flexible,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});

export default Stack;
