import sharp from 'sharp';
import { createSolidImage } from '../../../dev/clinic/images.js';
import { sendMessage } from '../../../dev/clinic/messages.js';
import { actions } from '../../../functions/src/messages/index.js';
import { createThreadFixture } from './fixture.js';

let clinic, patient, therapist, parties, countUnread, removeTherapist;

beforeEach(async () => {
  ({ clinic, patient, therapist, parties, countUnread, removeTherapist } =
    await createThreadFixture());
});

const sendAsPatient = fields => sendMessage(clinic, patient, therapist, fields);

const sendImage = bytes => sendAsPatient({ imageBase64: bytes.toString('base64') });

const getImage = (user, { image }) =>
  clinic.call(user, 'images.getImage', { imageId: image.id, size: 'full' });

test('a repeated client id changes nothing', async () => {
  const message = await sendAsPatient({ clientId: 'same', text: 'Hello' });

  expect(await sendAsPatient({ clientId: 'same', text: 'Hello' })).toEqual(message);
  expect(await countUnread(therapist)).toBe(1);
  expect(await clinic.listRecords('outbox')).toHaveLength(1);
});

test('the other party’s client id cannot overwrite their message', async () => {
  await sendMessage(clinic, therapist, patient, { clientId: 'same', text: 'Original' });

  await expect(sendAsPatient({ clientId: 'same', text: 'Changed' })).rejects.toMatchObject({
    reason: 'accessDenied',
  });
});

test('concurrent messages get consecutive sequence numbers', async () => {
  const messages = await Promise.all([sendAsPatient(), sendMessage(clinic, therapist, patient)]);

  expect(messages.map(message => message.sequence).sort()).toEqual([1, 2]);
});

test('the push is generic', async () => {
  await sendAsPatient({ text: 'My wound is red' });

  expect(await clinic.listRecords('outbox')).toMatchObject([
    { userId: therapist.id, targetId: patient.id, text: 'You have a new message' },
  ]);
});

test('a recipient who muted messages gets no push', async () => {
  await clinic.db
    .doc(`settings/${therapist.id}`)
    .set({ mutedGroups: ['messages'], reminderHour: null });
  await sendAsPatient();

  expect(await clinic.listRecords('outbox')).toEqual([]);
});

test('the preview does not split an emoji', async () => {
  await sendAsPatient({ text: `x${'🙂'.repeat(200)}` });

  const [thread] = await clinic.listRecords('threads');
  expect(thread.preview.text).toBe(`x${'🙂'.repeat(159)}`);
});

test('the 61st message in a minute is refused', async () => {
  clinic.setNow(Date.now());
  for (let count = 0; count < 60; count += 1) await sendAsPatient();

  await expect(sendAsPatient()).rejects.toMatchObject({
    reason: 'messageRateLimited',
    details: { limit: 60 },
  });
});

test('the rate limit is checked before a photo is decoded', async () => {
  clinic.setNow(Date.now());
  await sendAsPatient();
  const [{ id }] = await clinic.listRecords('rateLimits');
  await clinic.db.doc(`rateLimits/${id}`).update({ usedAt: Array(60).fill(clinic.getNow()) });

  await expect(sendImage(Buffer.from('not an image'))).rejects.toMatchObject({
    reason: 'messageRateLimited',
  });
});

test('a former therapist cannot be written to', async () => {
  await sendAsPatient();
  await removeTherapist();

  await expect(sendAsPatient()).rejects.toMatchObject({ reason: 'recipientLeftTeam' });
});

test('a sideways photo arrives upright and without GPS tags', async () => {
  const bytes = await createSolidImage({ width: 1600, height: 1200 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 46/1' } })
    .jpeg()
    .toBuffer();

  const { uri } = await getImage(therapist, await sendImage(bytes));

  const { width, height, exif } = await sharp(Buffer.from(uri.split(',')[1], 'base64')).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('a colleague on the care team cannot read the photo', async () => {
  const colleague = await clinic.addTherapist();
  await clinic.assign(colleague, patient);
  const message = await sendImage(await createSolidImage().png().toBuffer());

  await expect(getImage(colleague, message)).rejects.toMatchObject({ reason: 'accessDenied' });
});

test.each([
  ['imageTooLarge', () => Buffer.alloc(10 * 1024 * 1024 + 1)],
  ['notAnImage', () => Buffer.from('%PDF-1.7')],
  ['imageFormatUnsupported', () => Buffer.from('\0\0\0\x18ftypheic')],
])('the refusal %s stores no message', async (reason, createBytes) => {
  await expect(sendImage(createBytes())).rejects.toMatchObject({ reason });

  expect((await clinic.call(patient, 'messages.openThread', parties)).messages).toEqual([]);
});

test('a photo is encoded before the thread is locked', async () => {
  const bytes = await createSolidImage({ width: 64, height: 48 }).jpeg().toBuffer();
  const input = { ...parties, clientId: 'photo', text: '', imageBase64: bytes.toString('base64') };

  const { create, getAll } = await clinic.runTransaction(async context => {
    vi.spyOn(context.store, 'create');
    vi.spyOn(context.store, 'getAll');
    const actor = await context.store.get('users', patient.id);
    await actions.sendMessage.run({ ...context, actor, patient: actor, audit: {} }, input);
    return context.store;
  });

  expect(create).toHaveBeenNthCalledWith(1, 'images', 'photo', expect.anything());
  // `loadThread` makes the first `getAll` call.
  expect(create).toHaveBeenCalledBefore(getAll);
});
