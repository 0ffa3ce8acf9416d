import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SignOutButton from '../../components/account/SignOutButton';
import { Avatar, Card, ListGroup, ListRow, Row, Screen, Stack, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRouteNames } from '../../hooks/useRouteNames';
import { SPACING } from '../../theme';

// Icons by route name. A row shows only when the user's role has its route.
const MENU_GROUPS = {
  account: {
    Profile: 'account-outline',
    Availability: 'calendar-clock-outline',
    Consents: 'file-sign',
    Notifications: 'bell-outline',
  },
  care: {
    ConditionInfo: 'book-open-variant-outline',
    VisitNotes: 'note-text-outline',
    MyRecord: 'folder-download-outline',
    AccessLog: 'eye-outline',
  },
  help: { Support: 'lifebuoy' },
};

const MenuScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const routeNames = useRouteNames();

  const renderGroup = ([groupName, icons]) => {
    const names = Object.keys(icons).filter(name => routeNames.includes(name));
    if (names.length === 0) return null;
    return (
      <Stack key={groupName} gap="sm" style={styles.group}>
        <Text role="heading" aria-level={2} variant="smallStrong" isMuted>
          {t(`menu.groups.${groupName}`)}
        </Text>
        <ListGroup>
          {names.map(name => (
            <ListRow
              key={name}
              icon={icons[name]}
              title={t(`menu.${name}`)}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </ListGroup>
      </Stack>
    );
  };

  return (
    <Screen title={t('tabs.Menu')}>
      <Card>
        <Row>
          <Avatar name={user.name} size={56} />
          <Stack gap="none" isFlexible>
            <Text variant="heading">{user.name}</Text>
            <Text variant="small" isMuted>
              {user.email}
            </Text>
          </Stack>
        </Row>
      </Card>
      {Object.entries(MENU_GROUPS).map(renderGroup)}
      <SignOutButton />
    </Screen>
  );
};

const styles = StyleSheet.create({
  group: { marginTop: SPACING.md },
});

export default MenuScreen;
