import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../functions/domain/Refusal';
import ShareNoteButton from '../../src/components/record/ShareNoteButton';
import { navigationRef } from '../../src/config/navigationRef';
import MyRecordScreen from '../../src/screens/menu/MyRecordScreen';
import { useLockStore } from '../../src/store/lockStore';
import { fillField, pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT } from '../support/jest/users';

const FILE = { fileName: 'mendstep.pdf', mimeType: 'application/pdf', base64: 'JVBERg==' };

const renderMyRecord = (action, response, options) =>
  renderScreen(MyRecordScreen, { responses: { [`records.${action}`]: response }, ...options });

const chooseOption = name => fireEventAsync.press(screen.getByRole('radio', { name }));

const waitForSharedFile = device =>
  waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalledWith(FILE));

beforeEach(() => useLockStore.setState(useLockStore.getInitialState()));

test.each([
  ['Download my record', 'exportRecord'],
  ['Print exercises', 'exportProgram'],
])('"%s" opens the share sheet with the file', async (label, action) => {
  const { device } = renderMyRecord(action, FILE);
  await pressButton(label);
  await waitForSharedFile(device);
});

test('says when photos were left out of the record', async () => {
  renderMyRecord('exportRecord', { ...FILE, photoSize: 'omitted' });
  await pressButton('Download my record');
  expect(await screen.findByText(/Your photos did not fit/)).toBeOnTheScreen();
});

test('shows the reason of a refused export', async () => {
  renderMyRecord('exportProgram', new Refusal('noProgramToExport'));
  await pressButton('Print exercises');
  expect(await screen.findByText('There is no exercise plan to print yet.')).toBeOnTheScreen();
});

test('shows an error when the share sheet fails', async () => {
  const shareFile = jest.fn().mockRejectedValue(new Error('ENOSPC'));
  renderMyRecord('exportRecord', FILE, { device: { sharing: { shareFile } } });
  await pressButton('Download my record');
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

test.each([
  ['the app is locked', () => useLockStore.setState({ isLocked: true })],
  ['the app is in the background', () => useLockStore.setState({ isCovered: true })],
  ['another screen is open', () => navigationRef.navigate('VisitNotes')],
])('does not share a record that arrives while %s', async (_state, hideScreen) => {
  let resolveRecord;
  const fetchRecord = () => new Promise(resolve => (resolveRecord = resolve));
  const { device } = renderMyRecord('exportRecord', fetchRecord, { routes: ['VisitNotes'] });
  await pressButton('Download my record');
  await act(async () => hideScreen());
  await act(async () => resolveRecord(FILE));
  expect(device.sharing.shareFile).not.toHaveBeenCalled();
});

test('disables the download while offline', async () => {
  renderMyRecord('exportRecord', FILE, { isOnline: false });
  expect(await screen.findByRole('button', { name: 'Download my record' })).toBeDisabled();
});

test('exports the note of the given visit', async () => {
  const { device, callAction } = renderScreen(() => <ShareNoteButton appointmentId="visit-1" />, {
    responses: { 'records.exportNote': FILE },
  });
  await pressButton('Print or share note');
  await waitForSharedFile(device);
  expect(callAction.mock.lastCall[1]).toEqual({ appointmentId: 'visit-1' });
});

describe('the report sheet', () => {
  const enterPeriod = async (fromDate, toDate) => {
    await pressButton('Share progress report');
    await chooseOption('Choose dates');
    await fillField('First day', fromDate);
    await fillField('Last day', toDate);
  };

  test('requests the typed period in the chosen language', async () => {
    const { device, callAction } = renderMyRecord('exportReport', FILE);
    await enterPeriod('11/1/2026', 'Dec 15 2026');
    await chooseOption('Español');
    await pressButton('Share PDF');
    await waitForSharedFile(device);
    expect(callAction.mock.lastCall[1]).toEqual({
      patientId: PATIENT.id,
      language: 'es',
      range: 'custom',
      fromDate: '2026-11-01',
      toDate: '2026-12-15',
    });
  });

  test('names reversed dates without calling the server', async () => {
    const { callAction } = renderMyRecord('exportReport', FILE);
    await enterPeriod('12/15/2026', '11/1/2026');
    await pressButton('Share PDF');
    expect(
      await screen.findByText('The last day cannot be before the first day.'),
    ).toBeOnTheScreen();
    expect(callAction).not.toHaveBeenCalled();
  });

  test('does not share a report that arrives after the sheet was closed', async () => {
    let resolveReport;
    const { device } = renderMyRecord(
      'exportReport',
      () => new Promise(resolve => (resolveReport = resolve)),
    );
    await pressButton('Share progress report');
    await pressButton('Share PDF');
    await pressButton('Close');
    await act(async () => resolveReport(FILE));
    expect(device.sharing.shareFile).not.toHaveBeenCalled();
  });
});
