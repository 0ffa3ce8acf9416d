import sharp from 'sharp';
import { createSolidImage } from '../../../dev/clinic/images.js';
import { logExercises } from '../../../dev/clinic/logs.js';
import { sendMessage } from '../../../dev/clinic/messages.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { getMessagesPath } from '../../../functions/domain/messages/thread.js';
import { createDocumentFormat } from '../../../functions/src/records/documentFormat.js';
import { buildRecordBundle } from '../../../functions/src/records/exportRecord.js';
import { listResources, parseBundle, validateBundle } from '../../support/fhir.js';
import { createCarePair } from './fixture.js';

const CALLABLE_RESPONSE_BYTES = 32_000_000;
const WRITES_PER_BATCH = 500;

let clinic, therapist, patient;

beforeEach(async () => {
  ({ clinic, therapist, patient } = await createCarePair());
});

/** Copies the only document of `collection` until there are `count`; the actions would take minutes. */
const duplicateRecord = async (collection, count) => {
  const [record] = await clinic.listRecords(collection);
  const ids = Array.from({ length: count - 1 }, (_, index) => `copy-${index}`);
  while (ids.length > 0) {
    const batch = clinic.db.batch();
    ids
      .splice(0, WRITES_PER_BATCH)
      .forEach(id => batch.set(clinic.db.doc(`${collection}/${id}`), record));
    await batch.commit();
  }
};

test('exports two years of logs and 5,000 messages whole, in half of a response', async () => {
  const logCount = 730 * 5;
  const plan = await prescribePlan(clinic, therapist, patient, { templateId: 'knee-replacement' });
  await logExercises(clinic, patient, plan, [{ note: 'Stiff at first, then easier.' }]);
  await sendMessage(clinic, patient, therapist, {
    text: 'My knee is swollen after walking. '.repeat(4),
  });
  await duplicateRecord('logs', logCount);
  await duplicateRecord(
    getMessagesPath({ patientId: patient.id, therapistId: therapist.id }),
    5000,
  );

  const file = await clinic.call(patient, 'records.exportRecord');

  const bundle = parseBundle(file);
  expect(listResources(bundle, 'Observation')).toHaveLength(logCount);
  expect(listResources(bundle, 'Communication')).toHaveLength(5000);
  expect(JSON.stringify(file).length).toBeLessThan(CALLABLE_RESPONSE_BYTES / 2);
});

describe('a message photo', () => {
  const buildWithin = maxBytes =>
    clinic.runTransaction(context =>
      buildRecordBundle({ ...context, patient }, createDocumentFormat(patient, 'en'), maxBytes),
    );

  const getAttachment = ({ bytes }) =>
    listResources(JSON.parse(bytes), 'Communication')[0].payload[0].contentAttachment;

  const readPhotoWidth = async result =>
    (await sharp(Buffer.from(getAttachment(result).data, 'base64')).metadata()).width;

  const buildSmallerThan = ({ bytes }) => buildWithin(bytes.length - 100);

  let fullResult;

  beforeEach(async () => {
    const photo = await createSolidImage({ width: 1600, height: 1200 }).jpeg().toBuffer();
    await sendMessage(clinic, patient, therapist, { imageBase64: photo.toString('base64') });
    fullResult = await buildWithin(Infinity);
  });

  test('is a valid attachment', () => {
    expect(validateBundle(JSON.parse(fullResult.bytes))).toEqual([]);
  });

  test('is embedded at full size when it fits', async () => {
    expect([fullResult.photoSize, await readPhotoWidth(fullResult)]).toEqual(['full', 1600]);
  });

  test('is embedded as a thumbnail when the full size does not fit', async () => {
    const result = await buildSmallerThan(fullResult);
    expect([result.photoSize, await readPhotoWidth(result)]).toEqual(['thumbnail', 640]);
  });

  test('is named as left out when the thumbnail does not fit', async () => {
    const result = await buildSmallerThan(await buildSmallerThan(fullResult));
    expect(result.photoSize).toBe('omitted');
    expect(getAttachment(result)).toEqual({
      contentType: 'image/jpeg',
      title: expect.stringContaining('left out'),
    });
  });

  test('is refused with the record when the text alone does not fit', async () => {
    await expect(buildWithin(100)).rejects.toMatchObject({ reason: 'recordTooLarge' });
  });
});
