import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import * as client from '../../../src/api/client';
import { queryClient } from '../../../src/api/queryClient';
import { OverlayHost } from '../../../src/components/ui';
import i18n from '../../../src/config/i18n';
import { navigationRef } from '../../../src/config/navigationRef';
import { configureRuntime } from '../../../src/config/runtime';
import { HiddenContentContext } from '../../../src/context/HiddenContentContext';
import { useConnectivityStore } from '../../../src/store/connectivityStore';
import { useLockStore } from '../../../src/store/lockStore';
import { useNoticeStore } from '../../../src/store/noticeStore';
import { useSessionStore } from '../../../src/store/sessionStore';
import { createDeviceDouble } from './deviceDouble';
import { setDocuments } from './firebaseDoubles';
import './renderEnvironment';
import { PATIENT } from './users';

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

const LockStateProvider = ({ children }) => {
  const isLocked = useLockStore(state => state.isLocked);
  return <HiddenContentContext value={isLocked}>{children}</HiddenContentContext>;
};

export const mockActions = responses =>
  jest
    .spyOn(client, 'callAction')
    .mockReset()
    .mockImplementation(async (name, input) => {
      if (!(name in responses)) throw new Error(`responses has no entry for "${name}"`);
      const response = responses[name];
      if (response instanceof Error) throw response;
      return typeof response === 'function' ? response(input) : response;
    });

/**
 * Renders `Screen` pushed over a route named "Tabs". `responses` maps an action name to its result,
 * a Refusal, or a function of its input. `routes` names the other routes that the screen may open.
 */
export const renderScreen = (
  Screen,
  {
    user = PATIENT,
    login = user && { uid: user.id, email: user.email, isEmailVerified: true, hasPassword: true },
    params = {},
    responses = {},
    documents = {},
    routes = [],
    device: deviceOverrides,
    auth = { currentUser: null, authStateReady: async () => {} },
    isOnline = true,
    isLocked = false,
  } = {},
) => {
  const device = createDeviceDouble(deviceOverrides);
  const callAction = mockActions(responses);
  configureRuntime({ device, backend: { auth, db: {}, functions: {} } });
  setDocuments(documents);
  queryClient.clear();
  onlineManager.setOnline(isOnline);
  i18n.changeLanguage(user?.language ?? 'en');
  useConnectivityStore.setState({ isOnline, isForeground: true });
  useLockStore.setState({ isLocked });
  useNoticeStore.setState(useNoticeStore.getInitialState());
  useSessionStore.setState({ ...useSessionStore.getInitialState(), isRestored: true, login, user });

  const initialState = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Subject', params }] };
  const result = render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigationRef} initialState={initialState}>
        <OverlayHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" component={Screen} />
            {['Tabs', ...routes].map(name => (
              <Stack.Screen key={name} name={name} component={BlankScreen} />
            ))}
          </Stack.Navigator>
        </OverlayHost>
      </NavigationContainer>
    </QueryClientProvider>,
    { wrapper: LockStateProvider },
  );
  return { ...result, device, callAction, getCurrentRoute: () => navigationRef.getCurrentRoute() };
};
