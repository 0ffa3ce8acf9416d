import { useTranslation } from 'react-i18next';
import { US_TIME_ZONES } from '../../../functions/domain/accounts/timeZones';
import { LANGUAGES } from '../../../functions/domain/people';
import CareTeamSection from '../../components/account/CareTeamSection';
import DetailsCard from '../../components/account/DetailsCard';
import PreferenceRow from '../../components/account/PreferenceRow';
import SignInSection from '../../components/account/SignInSection';
import { ListGroup, ListRow, Screen, SectionTitle, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getDeviceTimeZone } from '../../utils/deviceLocale';
import { formatTimeZone } from '../../utils/formatTimeZone';

const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const timeZones = [...new Set([...US_TIME_ZONES, user.timezone, getDeviceTimeZone()])];

  return (
    <Screen title={t('menu.Profile')}>
      <DetailsCard user={user} onEdit={() => navigation.navigate('EditDetails')} />
      {user.role === 'patient' && <CareTeamSection />}
      <SectionTitle title={t('profile.preferences')} />
      <ListGroup>
        <PreferenceRow
          icon="web"
          title={t('profile.language')}
          field="language"
          values={LANGUAGES}
          formatValue={language => t(`languages.${language}`)}
        />
        <PreferenceRow
          icon="clock-outline"
          title={t('profile.timeZone')}
          field="timezone"
          values={timeZones.filter(Boolean)}
          formatValue={formatTimeZone}
        />
      </ListGroup>
      {user.role === 'therapist' && (
        <Text variant="small" isMuted>
          {t('profile.availabilityZoneHint')}
        </Text>
      )}
      <SignInSection />
      <ListGroup>
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
};

export default ProfileScreen;
