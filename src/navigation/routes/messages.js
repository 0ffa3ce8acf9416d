import { useLiveUnreadCount } from '../../api/services/Inbox.Service';
import PushSettingsScreen from '../../screens/menu/PushSettingsScreen';
import SupportScreen from '../../screens/menu/SupportScreen';
import ChooseRecipientScreen from '../../screens/therapist/ChooseRecipientScreen';
import ThreadScreen from '../../screens/Thread/ThreadScreen';
import ThreadListScreen from '../../screens/ThreadListScreen';

const sharedScreens = {
  Messages: ThreadListScreen,
  Thread: ThreadScreen,
  Notifications: PushSettingsScreen,
  Support: SupportScreen,
};

export default {
  patient: sharedScreens,
  therapist: { ...sharedScreens, ChooseRecipient: ChooseRecipientScreen },
  options: { Messages: { useBadgeCount: useLiveUnreadCount } },
};
