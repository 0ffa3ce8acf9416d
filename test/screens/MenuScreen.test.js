import { fireEvent, screen } from '@testing-library/react-native';
import MenuScreen from '../../src/screens/menu/MenuScreen';
import { renderScreen } from '../support/jest/renderScreen';

test('lists only the registered routes', () => {
  renderScreen(MenuScreen, { routes: ['Profile'] });

  expect(screen.getByRole('button', { name: 'Profile' })).toBeOnTheScreen();
  expect(screen.queryByText('Support')).toBeNull();
});

test('opens the route of a pressed row', () => {
  const { getCurrentRoute } = renderScreen(MenuScreen, { routes: ['Consents'] });

  fireEvent.press(screen.getByRole('button', { name: 'Consents' }));

  expect(getCurrentRoute().name).toBe('Consents');
});
