import { useTranslation } from 'react-i18next';
import { MUTABLE_GROUPS, setGroupEnabled } from '../../../functions/domain/notifications/settings';
import { usePushSettings, useSavePushSettings } from '../../api/services/Push.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../store/connectivityStore';
import { ErrorNotice, ListGroup, QueryState, SectionTitle, SwitchRow, Text } from '../ui';
import ExerciseReminderGroup from './ExerciseReminderGroup';
import PushRegistrationNotice from './PushRegistrationNotice';

const GROUP_ICONS = {
  messages: 'message-text-outline',
  alerts: 'alert-outline',
  plans: 'clipboard-list-outline',
  visits: 'calendar-edit',
  visitReminders: 'calendar-clock-outline',
  waiting: 'video-outline',
  careTeam: 'account-group-outline',
  support: 'lifebuoy',
};

/** Each change is saved at once, and shown while the save is pending. */
const PushSettings = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const query = usePushSettings(user.id);
  const save = useSavePushSettings(user.id);

  const renderSettings = settings => (
    <>
      <PushRegistrationNotice />
      <Text isMuted>{t('notifications.introduction')}</Text>
      <ErrorNotice error={save.error} onRetry={() => save.mutate(save.variables)} />
      {user.role === 'patient' && (
        <ExerciseReminderGroup
          hour={settings.reminderHour}
          isDisabled={!isOnline}
          onChange={reminderHour => save.mutate({ ...settings, reminderHour })}
        />
      )}
      <SectionTitle title={t('notifications.groupsTitle')} />
      <ListGroup>
        {MUTABLE_GROUPS[user.role].map(group => (
          <SwitchRow
            key={group}
            icon={GROUP_ICONS[group]}
            title={t(`notifications.groups.${group}.title`)}
            subtitle={t(`notifications.groups.${group}.hint`)}
            value={!settings.mutedGroups.includes(group)}
            isDisabled={!isOnline}
            onChange={isEnabled => save.mutate(setGroupEnabled(settings, group, isEnabled))}
          />
        ))}
      </ListGroup>
    </>
  );

  return (
    <QueryState query={query}>
      {savedSettings => renderSettings(save.isPending ? save.variables : savedSettings)}
    </QueryState>
  );
};

export default PushSettings;
