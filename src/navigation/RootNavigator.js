import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useProfileSync } from '../api/services/Session.Service';
import SessionEffects from '../components/app/SessionEffects';
import { OverlayHost } from '../components/ui';
import { navigationRef } from '../config/navigationRef';
import { getDevice } from '../config/runtime';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { answerConfirmation } from '../store/noticeStore';
import { COLORS } from '../theme';
import { createLinking } from './linking';
import RoleNavigator from './RoleNavigator';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.action, background: COLORS.page },
};

const RootNavigator = () => {
  const user = useCurrentUser();
  // A support agent has no mobile screens; the sign-in route points to the console.
  const role = user && user.role !== 'support' ? user.role : 'signedOut';
  const linking = useMemo(() => createLinking(role), [role]);
  useProfileSync();

  // The key discards one user's screens and sheets before the next user's render.
  return (
    <NavigationContainer
      key={user?.id}
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      // A confirmation concerns the screen that requested it, so a push or link cancels it.
      onStateChange={() => answerConfirmation(false)}
      onReady={() => getDevice().splash.hide()}
    >
      <OverlayHost>
        <RoleNavigator role={role} />
      </OverlayHost>
      {role !== 'signedOut' && <SessionEffects user={user} />}
    </NavigationContainer>
  );
};

export default RootNavigator;
