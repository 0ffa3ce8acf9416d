import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONES } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

// The outer row keeps the pill at its content width in a column, without overriding a row's alignment.
const StatusPill = ({ label, icon, tone = 'neutral' }) => {
  const { color, backgroundColor } = TONES[tone];
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
});

export default StatusPill;
