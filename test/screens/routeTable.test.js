import { getScreens } from '../../src/navigation/screenRegistry';
import { ROUTE_TABLE } from '../support/browser/routeTable';

test.each(['patient', 'therapist'])('ROUTE_TABLE lists every registered %s route', role => {
  const { tabScreens, stackScreens } = getScreens(role);
  const registeredNames = [...tabScreens, ...stackScreens].map(([name]) => name);

  expect(ROUTE_TABLE[role].map(([name]) => name).sort()).toEqual(registeredNames.sort());
});
