import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { navigateTo } from '../../config/navigationRef';
import { SPACING } from '../../theme';
import { Card, CountBadge, IconWell, Row, Text } from '../ui';

const ShortcutTiles = ({ unreadCount }) => {
  const { t } = useTranslation();
  const tiles = [
    { route: 'CheckIn', icon: 'clipboard-pulse-outline', label: t('home.checkIn') },
    { route: 'Progress', icon: 'chart-line', label: t('home.progress') },
    {
      route: 'Messages',
      icon: 'message-text-outline',
      label: t('tabs.Messages'),
      count: unreadCount,
    },
  ];
  return (
    <Row gap="sm" align="stretch" canWrap>
      {tiles.map(({ route, icon, label, count }) => (
        <Card
          key={route}
          gap="sm"
          aria-label={count ? t('tabs.withUnread', { label, count }) : label}
          onPress={() => navigateTo(route)}
          style={styles.tile}
        >
          <IconWell icon={icon} />
          <Text variant="smallStrong">{label}</Text>
          <CountBadge count={count} style={styles.badge} />
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', alignItems: 'center', paddingHorizontal: SPACING.sm },
  badge: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});

export default ShortcutTiles;
