import { fireEvent, screen } from '@testing-library/react-native';
import { getProgressFigures } from '../../functions/domain/monitoring/overview';
import ProgressScreen from '../../src/screens/patient/ProgressScreen';
import { renderScreen } from '../support/jest/renderScreen';
import {
  createDailyLogs,
  createHistory,
  createPlan,
  ROLLING_WINDOW,
} from '../unit/monitoring/builders';

const LONG_PLAN = createPlan({ effectiveFrom: '2025-03-31' });

// gifted-charts starts animation timers that it never clears.
jest.useFakeTimers();

const renderProgress = history =>
  renderScreen(ProgressScreen, {
    responses: {
      'monitoring.getProgress': { ...getProgressFigures(history, ROLLING_WINDOW), outcomes: [] },
    },
  });

const findPlot = async summary => {
  const plot = await screen.findByLabelText(summary);
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 316 } } });
  return plot;
};

test('explains itself before there is a plan', async () => {
  renderProgress(createHistory([], []));
  expect(await screen.findByText('Your progress will show here')).toBeOnTheScreen();
});

test('shows the past seven days', async () => {
  renderProgress(createHistory(createDailyLogs(0, 0), [createPlan({ timesPerWeek: 4 })]));
  expect(await screen.findByText('25%')).toBeOnTheScreen();
  expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
});

test('a pain chart with no points is a sentence', async () => {
  renderProgress(createHistory());
  expect(await screen.findByText('No exercises were logged in these weeks.')).toBeOnTheScreen();
});

test('draws a pain chart with one point', async () => {
  renderProgress(createHistory(createDailyLogs(0, 0)));
  expect(await findPlot('Pain was 3 out of 10 on the one day logged.')).toHaveTextContent(/Feb 28/);
});

test('draws 700 days with the year on the axis', async () => {
  renderProgress(createHistory(createDailyLogs(699, 0), [LONG_PLAN]));
  fireEvent.press(await screen.findByText('All'));
  expect(await findPlot(/^On average, 100%/)).toHaveTextContent(/2026/);
  expect(await findPlot(/^Pain is about where it started/)).toHaveTextContent(/Feb 28, 2027/);
});

test('the range limits what a chart describes', async () => {
  const logs = [...createDailyLogs(60, 28, { pain: 6 }), ...createDailyLogs(27, 0, { pain: 2 })];
  renderProgress(createHistory(logs, [LONG_PLAN]));
  expect(await screen.findByText('Pain went down from 6 to 2 out of 10.')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('4 weeks'));
  expect(screen.getByText('Pain is about where it started, at 2 out of 10.')).toBeOnTheScreen();
});
