import sharp from 'sharp';
import { createSolidImage } from '../../../dev/clinic/images.js';
import { LIMITS } from '../../../functions/domain/limits.js';
import { encodeImage } from '../../../functions/src/images/encodeImage.js';

const encodeBytes = bytes => encodeImage(bytes.toString('base64'));

const readBrightness = async (bytes, left, top) => {
  const [brightness] = await sharp(bytes)
    .extract({ left, top, width: 1, height: 1 })
    .grayscale()
    .raw()
    .toBuffer();
  return brightness;
};

describe('a 1600 × 1200 JPEG with orientation 6 and GPS tags', () => {
  let upload, files;

  beforeAll(async () => {
    const marker = await createSolidImage({ background: 'white' }).png().toBuffer();
    upload = await createSolidImage({ width: 1600, height: 1200, background: 'black' })
      .composite([{ input: marker, left: 0, top: 0 }])
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 44/1 54/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    files = await encodeBytes(upload);
  });

  test('is stored whole at 1200 × 1600', async () => {
    expect(await sharp(files.full.bytes).metadata()).toMatchObject({ width: 1200, height: 1600 });
  });

  test('is rotated clockwise, which moves its top-left marker to the top right', async () => {
    expect(await readBrightness(files.full.bytes, 1190, 10)).toBeGreaterThan(240);
  });

  test.each(['full', 'thumbnail'])('loses its EXIF data in the %s size', async size => {
    expect((await sharp(upload).metadata()).exif).toBeDefined();
    expect((await sharp(files[size].bytes).metadata()).exif).toBeUndefined();
  });
});

test('scales a large WebP to 1,600 px with a 640 px thumbnail', async () => {
  const { full, thumbnail } = await encodeBytes(
    await createSolidImage({ width: 3200, height: 800 }).webp().toBuffer(),
  );
  expect([full.width, full.height, thumbnail.width]).toEqual([1600, 400, 640]);
});

test('fits random noise under 900 KB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 120 };
  const upload = await sharp({ create: { width: 1600, height: 1600, channels: 3, noise } })
    .jpeg({ quality: 95 })
    .toBuffer();
  expect((await encodeBytes(upload)).full.bytes.length).toBeLessThan(900_000);
});

test('renders transparency as white', async () => {
  const { full } = await encodeBytes(
    await createSolidImage({ background: 'transparent' }).png().toBuffer(),
  );
  expect(await readBrightness(full.bytes, 0, 0)).toBe(255);
});

test.each([
  ['a file over 10 MB', 'imageTooLarge', () => Buffer.alloc(LIMITS.imageBytes + 1)],
  ['an empty file', 'notAnImage', () => Buffer.alloc(0)],
  ['a PDF', 'notAnImage', () => Buffer.from('%PDF-1.7')],
  ['a video', 'notAnImage', () => Buffer.from('\0\0\0\x18ftypmp42')],
  ['a HEIC', 'imageFormatUnsupported', () => Buffer.from('\0\0\0\x18ftypheic')],
  ['an SVG', 'imageFormatUnsupported', () => Buffer.from('<?xml version="1.0"?>\n<svg/>')],
  ['a GIF', 'imageFormatUnsupported', () => createSolidImage().gif().toBuffer()],
  ['a TIFF', 'imageFormatUnsupported', () => createSolidImage().tiff().toBuffer()],
  [
    'a truncated JPEG',
    'imageDamaged',
    async () =>
      (await createSolidImage({ width: 800, height: 800 }).jpeg().toBuffer()).subarray(0, 2000),
  ],
  [
    '65 megapixels',
    'imageTooManyPixels',
    () =>
      createSolidImage({ width: 8125, height: 8000 }).jpeg({ optimizeCoding: false }).toBuffer(),
  ],
])('refuses %s as %s', async (_description, expectedReason, createBytes) => {
  await expect(encodeBytes(await createBytes())).rejects.toThrow(expectedReason);
});
