import { object } from 'yup';
import { Refusal } from '../../domain/Refusal.js';
import { loadChart } from './chart.js';
import { createDocumentFormat } from './documentFormat.js';
import { serializeBundle } from './fhir/bundle.js';
import { loadPhotos } from './photos.js';
import { createSharedFile } from './sharedFile.js';

const BASE64_EXPANSION = 4 / 3;
// 29.4 MB in base64, under the 32 MB limit of a callable's response.
const MAX_BUNDLE_BYTES = 22_000_000;

/** Embeds message photos at the largest size that keeps the bundle within `maxBytes`. */
export const buildRecordBundle = async (context, format, maxBytes) => {
  const chart = await loadChart(context);
  const serializeWith = photos => serializeBundle({ ...chart, photos, now: context.now }, format);
  const textBytes = serializeWith(new Map());
  if (textBytes.length > maxBytes) throw new Refusal('recordTooLarge');

  const imageIds = chart.messages.flatMap(message => message.image?.id ?? []);
  if (imageIds.length === 0) return { bytes: textBytes, photoSize: 'full' };
  const maxPhotoBytes = (maxBytes - textBytes.length) / BASE64_EXPANSION;
  for (const size of ['full', 'thumbnail']) {
    const photos = await loadPhotos(context, imageIds, { size, maxBytes: maxPhotoBytes });
    if (photos) return { bytes: serializeWith(photos), photoSize: size };
  }
  return { bytes: textBytes, photoSize: 'omitted' };
};

/** Patients only: the bundle has every thread, and a therapist may read only their own. */
export const exportRecord = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'export', recordType: 'chart' },
  schema: object(),
  run: async context => {
    const format = createDocumentFormat(context.patient, context.patient.language);
    const { bytes, photoSize } = await buildRecordBundle(context, format, MAX_BUNDLE_BYTES);
    const name = format.t('document.record.fileName');
    return { ...createSharedFile(context, { name, extension: 'json', bytes }), photoSize };
  },
};
