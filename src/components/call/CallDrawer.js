import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../theme';

/** Shares the height with the stage instead of overlapping it, so the patient stays in view. */
const CallDrawer = ({ children }) => (
  <View style={styles.drawer}>
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  drawer: {
    flex: 1.25,
    borderRadius: RADII.hero,
    overflow: 'hidden',
    backgroundColor: COLORS.page,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
});

export default CallDrawer;
