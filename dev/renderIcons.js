// Renders the app icons of both native projects from the mark: node dev/renderIcons.js
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;

const markSvg = readFileSync('src/assets/images/mark.svg', 'utf8');
// iOS rounds the corners itself, and rejects an icon with an alpha channel.
const squareSvg = markSvg.replace(/ rx="\d+"/, '');
// The padding keeps the glyph inside the 66 dp circle that every launcher mask shows.
const foregroundSvg = markSvg.replace(/<rect.*\/>/, '').replace('0 0 96 96', '-32 -32 160 160');

const renderSvg = (svg, size) => sharp(Buffer.from(svg)).resize(size, size);

await renderSvg(squareSvg, 1024)
  .removeAlpha()
  .toFile('ios/Mendstep/Images.xcassets/AppIcon.appiconset/AppIcon.png');

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const directory = `android/app/src/main/res/mipmap-${density}`;
  await renderSvg(markSvg, LEGACY_ICON_DP * scale).toFile(`${directory}/ic_launcher.png`);
  await renderSvg(foregroundSvg, ADAPTIVE_ICON_DP * scale).toFile(
    `${directory}/ic_launcher_foreground.png`,
  );
}
