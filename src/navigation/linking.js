import { isInCall } from '../store/callStore';
import { getScreens } from './screenRegistry';

const CUSTOM_PATHS = { SignIn: '', PatientDetail: 'patients/:patientId' };

const toKebabCase = name => name.replace(/([a-z])([A-Z])/g, '$1-$2').toLowerCase();

const mapPaths = screens =>
  Object.fromEntries(screens.map(([name]) => [name, CUSTOM_PATHS[name] ?? toKebabCase(name)]));

/** A route's path is its name in kebab case, with its params as the query string. */
export const createLinking = role => {
  const { tabScreens, stackScreens } = getScreens(role);
  const config =
    role === 'signedOut'
      ? { initialRouteName: 'SignIn', screens: mapPaths(stackScreens) }
      : {
          initialRouteName: 'Tabs',
          screens: { Tabs: { screens: mapPaths(tabScreens) }, ...mapPaths(stackScreens) },
        };
  // Navigating during a call would end it.
  return { prefixes: ['mendstep://'], config, filter: () => !isInCall() };
};
