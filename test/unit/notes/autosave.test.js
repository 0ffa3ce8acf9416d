import { Refusal } from '../../../functions/domain/Refusal';
import { EMPTY_SECTIONS } from '../../../functions/domain/notes/sections';
import {
  createNoteAutosave,
  RETRY_DELAY_MS,
  SAVE_DELAY_MS,
} from '../../../src/machines/noteAutosave';

let storedDraft, serverSections, storage, uploadSections, autosave;

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
const getStatus = () => autosave.store.getState().status;

const openAutosave = () => {
  autosave = createNoteAutosave({
    storage,
    uploadSections,
    fetchSections: async () => serverSections,
  });
  return autosave.open();
};

const deferNextUpload = () => {
  let resolveUpload;
  uploadSections.mockReturnValueOnce(new Promise(resolve => (resolveUpload = resolve)));
  return resolveUpload;
};

const editSection = (section, text) => autosave.editSection(section, text, EMPTY_SECTIONS[section]);

const editAndRestart = async (section, text) => {
  editSection(section, text);
  await advanceTime(0);
  jest.clearAllTimers();
  await openAutosave();
};

const editAndWait = (section, text) => {
  editSection(section, text);
  return advanceTime(SAVE_DELAY_MS);
};

beforeEach(() => {
  jest.useFakeTimers();
  storedDraft = null;
  serverSections = { ...EMPTY_SECTIONS };
  storage = {
    read: jest.fn(async () => storedDraft),
    write: jest.fn(async draft => (storedDraft = draft)),
    remove: async () => (storedDraft = null),
  };
  uploadSections = jest.fn(async () => {});
  return openAutosave();
});

afterEach(() => jest.clearAllTimers());

test('an edit is stored on the device until the server has it', async () => {
  editSection('plan', 'Walk');
  await advanceTime(0);
  expect(storedDraft.unsavedSections).toEqual({ plan: 'Walk' });
  await advanceTime(SAVE_DELAY_MS);
  expect(storedDraft).toBeNull();
});

test('a burst of typing is one upload', async () => {
  editSection('plan', 'Wa');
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
  await editAndRestart('plan', 'Walk');
  expect(uploadSections).toHaveBeenCalledWith({ plan: 'Walk' });
});

test('a section over the limit stays on the device and does not block the others', async () => {
  const longText = 'x'.repeat(10_001);
  editSection('objective', longText);
  await editAndWait('plan', 'Walk');
  expect(uploadSections.mock.calls).toEqual([[{ plan: 'Walk' }]]);
  expect(storedDraft.unsavedSections).toEqual({ objective: longText });
});

test('the status is failed when neither the server nor the device has the text', async () => {
  uploadSections.mockRejectedValue(new Refusal('unreachable'));
  storage.write.mockRejectedValue(new Error('disk full'));
  await editAndWait('plan', 'Walk');
  expect(getStatus()).toBe('failed');
});

test('no upload follows a deletion', async () => {
  editSection('plan', 'Walk');
  await autosave.pauseUploads();
  autosave.discardEdits();
  await autosave.flushEdits();
  expect(uploadSections).not.toHaveBeenCalled();
});

test('flushing uploads without the delay', async () => {
  editSection('plan', 'Walk');
  await autosave.flushEdits();
  expect(uploadSections).toHaveBeenCalledWith({ plan: 'Walk' });
});

describe('when another device has changed the section', () => {
  beforeEach(() => {
    serverSections.plan = 'Swim';
  });

  test('restored text is not uploaded', async () => {
    await editAndRestart('plan', 'Walk');
    expect(uploadSections).not.toHaveBeenCalled();
  });

  test('restored text stays on the device as a conflict', async () => {
    await editAndRestart('plan', 'Walk');
    await advanceTime(0);
    expect(storedDraft.conflictingSections).toEqual({ plan: 'Walk' });
  });

  test('a retry uploads only the other sections', async () => {
    uploadSections.mockRejectedValueOnce(new Refusal('unreachable'));
    editSection('objective', 'Flexion 90');
    await editAndWait('plan', 'Walk');
    await advanceTime(RETRY_DELAY_MS);
    expect(uploadSections).toHaveBeenLastCalledWith({ objective: 'Flexion 90' });
  });
});

test('an upload whose reply was lost is not a conflict', async () => {
  uploadSections.mockRejectedValueOnce(new Refusal('unreachable'));
  await editAndWait('plan', 'Walk');
  serverSections.plan = 'Walk';
  editSection('plan', 'Walk daily');
  await advanceTime(RETRY_DELAY_MS);
  expect(uploadSections).toHaveBeenLastCalledWith({ plan: 'Walk daily' });
});

describe('after a failed storage read', () => {
  beforeEach(() => {
    storage.read.mockRejectedValueOnce(new Error('keychain timeout'));
    return editAndRestart('plan', 'Walk');
  });

  test('an edit does not replace the stored draft', async () => {
    await editAndWait('objective', 'Flexion 90');
    expect(storedDraft.unsavedSections).toEqual({ plan: 'Walk' });
  });

  test('the next open restores the stored draft', async () => {
    await autosave.open();
    expect(uploadSections).toHaveBeenCalledWith({ plan: 'Walk' });
  });
});
