import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import { Icon, Row, Text, Touchable } from '../ui';

const ToolButton = ({ icon, label, isExpanded, onPress }) => {
  const color = isExpanded ? COLORS.callPage : COLORS.onAction;
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, isExpanded && styles.expanded]}
    >
      <Icon name={isExpanded ? 'chevron-down' : icon} size={20} color={color} />
      <Text variant="smallStrong" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
};

/** The therapist's tools. `drawer` is 'notes', 'patient' or null. */
const CallToolbar = ({ drawer, onChangeDrawer, areCountersVisible, onToggleCounters }) => {
  const { t } = useTranslation();
  const getDrawerProps = name => ({
    label: t(`call.tools.${name}`),
    isExpanded: drawer === name,
    onPress: () => onChangeDrawer(drawer === name ? null : name),
  });

  return (
    <Row gap="sm" canWrap>
      <ToolButton icon="note-edit-outline" {...getDrawerProps('notes')} />
      <ToolButton icon="account-outline" {...getDrawerProps('patient')} />
      <ToolButton
        icon="timer-outline"
        label={t('call.tools.counters')}
        isExpanded={areCountersVisible}
        onPress={onToggleCounters}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.callTile,
  },
  expanded: { backgroundColor: COLORS.card },
});

export default CallToolbar;
