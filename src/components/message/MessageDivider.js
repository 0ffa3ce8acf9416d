import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import { Row, Text } from '../ui';

const MessageDivider = ({ label, isEmphasized }) => {
  const lineStyle = [styles.line, isEmphasized && styles.emphasizedLine];
  return (
    <Row style={styles.divider}>
      <View style={lineStyle} />
      <Text
        variant="label"
        align="center"
        color={isEmphasized ? COLORS.action : COLORS.textSecondary}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
};

const styles = StyleSheet.create({
  divider: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  label: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: COLORS.track },
  emphasizedLine: { backgroundColor: COLORS.decoration },
});

export default MessageDivider;
