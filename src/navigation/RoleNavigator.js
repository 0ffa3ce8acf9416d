import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import FloatingTabBar from './FloatingTabBar';
import { getScreens, SCREEN_OPTIONS } from './screenRegistry';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// The kit's Screen draws the header.
const DEFAULT_OPTIONS = { headerShown: false };

const renderTabBar = props => <FloatingTabBar {...props} />;

// A link may omit params. `initialParams` keeps `route.params` defined, and the server refuses them.
const renderScreens = (Navigator, screens) =>
  screens.map(([name, component]) => (
    <Navigator.Screen
      key={name}
      name={name}
      component={component}
      initialParams={{}}
      options={SCREEN_OPTIONS[name]}
    />
  ));

/** Registers only the routes of `role`, so no link can open another role's screen. */
const RoleNavigator = ({ role }) => {
  const { tabScreens, stackScreens } = getScreens(role);
  const hasTabs = role !== 'signedOut';
  return (
    <Stack.Navigator initialRouteName={hasTabs ? 'Tabs' : 'SignIn'} screenOptions={DEFAULT_OPTIONS}>
      {hasTabs && (
        <Stack.Screen name="Tabs">
          {() => (
            <Tab.Navigator tabBar={renderTabBar} screenOptions={DEFAULT_OPTIONS}>
              {renderScreens(Tab, tabScreens)}
            </Tab.Navigator>
          )}
        </Stack.Screen>
      )}
      {renderScreens(Stack, stackScreens)}
    </Stack.Navigator>
  );
};

export default RoleNavigator;
