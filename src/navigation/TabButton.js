import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components/ui';
import { COLORS } from '../theme';

const TAB_ICONS = {
  Home: 'home',
  Caseload: 'account-group',
  Schedule: 'calendar-month',
  Exercises: 'arm-flex',
  Library: 'book-open-page-variant',
  Messages: 'message-text',
  Menu: 'view-grid',
};

const useZeroCount = () => 0;

const TabButton = ({ name, isSelected, useBadgeCount = useZeroCount, onPress }) => {
  const { t } = useTranslation();
  const count = useBadgeCount();
  const label = t(`tabs.${name}`);
  const color = isSelected ? COLORS.actionPressed : COLORS.textSecondary;
  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('tabs.withUnread', { label, count }) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: 0, left: '55%' },
});

export default TabButton;
