import { assertImageSize } from '../../domain/images/schema.js';
import { LIMITS } from '../../domain/limits.js';
import { Refusal } from '../../domain/Refusal.js';

const FULL_SIDE_PIXELS = 1600;
const THUMBNAIL_SIDE_PIXELS = 640;
const MAX_STORED_BYTES = 900_000;
const JPEG_QUALITIES = [80, 60, 40, 20];
const HEADER_BYTES = 512;

// File signatures, matched against the header decoded as Latin-1.
const SUPPORTED_SIGNATURES = [/^\xff\xd8\xff/, /^\x89PNG/, /^RIFF.{4}WEBP/s];
const UNSUPPORTED_SIGNATURES = [
  /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1|avi[fs])/s, // HEIC, AVIF
  /^GIF8[79]a/,
  /^BM.{4}\0{4}/s,
  /^(II\*\0|MM\0\*)/, // TIFF and camera RAW
  /^.{4}(jP {2}|JXL )/s,
  /^8BPS/,
  /^\s*(<[?!][^>]*>\s*)*<svg/,
];

// Runs before sharp so that untrusted bytes reach only the three supported decoders.
const assertSupportedFormat = bytes => {
  const header = bytes.toString('latin1', 0, HEADER_BYTES);
  const matchesHeader = signature => signature.test(header);
  if (UNSUPPORTED_SIGNATURES.some(matchesHeader)) throw new Refusal('imageFormatUnsupported');
  if (!SUPPORTED_SIGNATURES.some(matchesHeader)) throw new Refusal('notAnImage');
};

const refuseDamagedImage = () => {
  throw new Refusal('imageDamaged');
};

const encodeJpeg = async (image, sidePixels) => {
  const resizedImage = image
    .clone()
    .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  for (const quality of JPEG_QUALITIES) {
    const { data, info } = await resizedImage
      .jpeg({ quality })
      .toBuffer({ resolveWithObject: true })
      .catch(refuseDamagedImage);
    if (info.size < MAX_STORED_BYTES)
      return { bytes: data, width: info.width, height: info.height };
  }
  throw new Error(`No JPEG quality fits ${sidePixels} px into ${MAX_STORED_BYTES} bytes`);
};

/** Validates an upload and returns upright JPEGs without metadata: `{ full, thumbnail }`. */
export const encodeImage = async base64 => {
  assertImageSize(Buffer.byteLength(base64, 'base64'));
  const bytes = Buffer.from(base64, 'base64');
  assertSupportedFormat(bytes);

  // Imported lazily to keep the native module out of every other action's cold start.
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseDamagedImage);
  if (width * height > LIMITS.imagePixels) {
    throw new Refusal('imageTooManyPixels', { max: LIMITS.imagePixels / 1_000_000 });
  }
  const [full, thumbnail] = await Promise.all([
    encodeJpeg(image, FULL_SIDE_PIXELS),
    encodeJpeg(image, THUMBNAIL_SIDE_PIXELS),
  ]);
  return { full, thumbnail };
};
