import { Refusal } from '../../../functions/domain/Refusal';
import {
  createNoteAutosave,
  RETRY_DELAY_MS,
  SAVE_DELAY_MS,
} from '../../../src/machines/noteAutosave';

let storedSections, storage, uploadSections, autosave;

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
const getStatus = () => autosave.store.getState().status;

const openAutosave = () => {
  autosave = createNoteAutosave({ storage, uploadSections });
  return autosave.open();
};

const deferNextUpload = () => {
  let resolveUpload;
  uploadSections.mockReturnValueOnce(new Promise(resolve => (resolveUpload = resolve)));
  return resolveUpload;
};

const editAndWait = (section, text) => {
  autosave.editSection(section, text);
  return advanceTime(SAVE_DELAY_MS);
};

beforeEach(() => {
  jest.useFakeTimers();
  storedSections = null;
  storage = {
    read: async () => storedSections,
    write: jest.fn(async sections => (storedSections = sections)),
    remove: async () => (storedSections = null),
  };
  uploadSections = jest.fn(async () => {});
  return openAutosave();
});

afterEach(() => jest.clearAllTimers());

test('an edit is stored on the device until the server has it', async () => {
  autosave.editSection('plan', 'Walk');
  await advanceTime(0);
  expect(storedSections).toEqual({ plan: 'Walk' });
  await advanceTime(SAVE_DELAY_MS);
  expect(storedSections).toBeNull();
});

test('a burst of typing is one upload', async () => {
  autosave.editSection('plan', 'Wa');
  await editAndWait('plan', 'Walk');
  expect(uploadSections.mock.calls).toEqual([[{ plan: 'Walk' }]]);
});

test('text typed during an upload follows it', async () => {
  const resolveUpload = deferNextUpload();
  await editAndWait('plan', 'Walk');
  await editAndWait('plan', 'Walk daily');
  expect(uploadSections).toHaveBeenCalledTimes(1);
  resolveUpload();
  await advanceTime(0);
  expect(uploadSections).toHaveBeenLastCalledWith({ plan: 'Walk daily' });
});

test('an upload with no reply is retried', async () => {
  uploadSections.mockRejectedValueOnce(new Refusal('unreachable'));
  await editAndWait('plan', 'Walk');
  expect(getStatus()).toBe('onDevice');
  await advanceTime(RETRY_DELAY_MS);
  expect(getStatus()).toBe('saved');
});

test('a refused upload is not retried', async () => {
  uploadSections.mockRejectedValue(new Refusal('noteSigned'));
  await editAndWait('plan', 'Walk');
  await advanceTime(RETRY_DELAY_MS);
  expect(uploadSections).toHaveBeenCalledTimes(1);
});

test('text left by an earlier run of the app is uploaded', async () => {
  storedSections = { plan: 'Walk' };
  await openAutosave();
  expect(uploadSections).toHaveBeenCalledWith({ plan: 'Walk' });
});

test('a section over the limit stays on the device and does not block the others', async () => {
  const longText = 'x'.repeat(10_001);
  autosave.editSection('objective', longText);
  await editAndWait('plan', 'Walk');
  expect(uploadSections.mock.calls).toEqual([[{ plan: 'Walk' }]]);
  expect(storedSections).toEqual({ objective: longText });
});

test('the status is failed when neither the server nor the device has the text', async () => {
  uploadSections.mockRejectedValue(new Refusal('unreachable'));
  storage.write.mockRejectedValue(new Error('disk full'));
  await editAndWait('plan', 'Walk');
  expect(getStatus()).toBe('failed');
});

test('no upload follows a deletion', async () => {
  autosave.editSection('plan', 'Walk');
  await autosave.pauseUploads();
  autosave.discardEdits();
  await autosave.close();
  expect(uploadSections).not.toHaveBeenCalled();
});

test('closing uploads without the delay', async () => {
  autosave.editSection('plan', 'Walk');
  await autosave.close();
  expect(uploadSections).toHaveBeenCalledWith({ plan: 'Walk' });
});
