import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { Path, Text } from 'react-native-svg';
import { getDrawingElements } from '../../functions/domain/drawing';
import ExerciseDrawing from '../../src/components/exercise/ExerciseDrawing';
import { navigationRef } from '../../src/config/navigationRef';
import { useConnectivityStore } from '../../src/store/connectivityStore';
import { useLockStore } from '../../src/store/lockStore';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT } from '../support/jest/users';

const renderDrawing = async (props, options) => {
  renderScreen(() => <ExerciseDrawing drawingId="heel-slides" {...props} />, {
    routes: ['Menu'],
    ...options,
  });
  await advanceTime(0);
};

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

const getRenderedPaths = () => screen.UNSAFE_queryAllByType(Path).map(path => path.props.d);

const getExpectedPaths = progress =>
  getDrawingElements('heel-slides', { progress }).map(({ d }) => d);

const scrollOutOfWindow = () =>
  View.prototype.measureInWindow.mockImplementation(callback => callback(0, -400, 400, 300));

beforeEach(() => {
  jest.useFakeTimers();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  View.prototype.measureInWindow.mockReset();
});

afterEach(() => jest.useRealTimers());

test('shows the still when it is not animated', async () => {
  await renderDrawing();
  await advanceTime(1500);
  expect(getRenderedPaths()).toEqual(getExpectedPaths());
});

test('reaches the end pose when it is animated', async () => {
  await renderDrawing({ isAnimated: true });
  await advanceTime(2800);
  expect(getRenderedPaths()).toEqual(getExpectedPaths(1));
});

test.each([
  ['another screen has focus', () => navigationRef.navigate('Menu')],
  ['the app is in the background', () => useConnectivityStore.setState({ isForeground: false })],
  ['the app is locked', () => useLockStore.setState({ isLocked: true })],
  ['it is scrolled out of the window', scrollOutOfWindow],
])('pauses while %s', async (_, hideDrawing) => {
  await renderDrawing({ isAnimated: true });
  await act(async () => hideDrawing());
  await advanceTime(500);
  await advanceTime(1500);
  expect(getRenderedPaths()).toEqual(getExpectedPaths(0));
});

test('shows the start and end poses under reduced motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  await renderDrawing({ isAnimated: true });
  await advanceTime(1500);
  expect(getRenderedPaths()).toEqual([...getExpectedPaths(0), ...getExpectedPaths(1)]);
});

test("writes a word card in the user's language", async () => {
  await renderDrawing({ drawingId: 'naming-objects' }, { user: { ...PATIENT, language: 'es' } });
  expect(screen.UNSAFE_getByType(Text).props.children).toBe('taza');
});

test('draws nothing for an unknown drawingId', async () => {
  await renderDrawing({ drawingId: 'cartwheel' });
  expect(getRenderedPaths()).toEqual([]);
});
