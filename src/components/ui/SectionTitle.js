import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import Button from './Button';
import Row from './Row';
import Text from './Text';

/** Its top margin plus the screen's gap makes the 24 points between sections. */
const SectionTitle = ({ title, actionLabel, onAction }) => (
  <Row style={!actionLabel && styles.spaced}>
    <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
      {title}
    </Text>
    {actionLabel && (
      <Button variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
    )}
  </Row>
);

const styles = StyleSheet.create({
  spaced: { marginTop: SPACING.md },
  title: { flex: 1 },
  action: { maxWidth: '50%', paddingHorizontal: SPACING.xs },
});

export default SectionTitle;
