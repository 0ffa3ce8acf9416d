import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Icon, Row, Text } from '../ui';

/** `entries` is [{ icon, color, label }]; falsy entries are skipped. */
const ChartLegend = ({ entries }) => (
  <Row gap="none" canWrap style={styles.legend}>
    {entries.filter(Boolean).map(({ icon, color, label }) => (
      <Row key={label} gap="xs" style={styles.shrinking}>
        <Icon name={icon} color={color} size={16} />
        <Text variant="small" isMuted style={styles.shrinking}>
          {label}
        </Text>
      </Row>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md },
  shrinking: { flexShrink: 1 },
});

export default ChartLegend;
