// Renders the exercise drawings to out/drawings/ for review.
// Usage: node dev/drawingSheet.js [--language es] [drawingId...]
import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { FRAME } from '../functions/domain/drawing/frame.js';
import { DRAWING_IDS, renderDrawingSvg } from '../functions/domain/drawing/index.js';

const OUTPUT_DIRECTORY = 'out/drawings';
const CELL = { width: FRAME.width + 10, height: FRAME.height + 30 };
const DRAWINGS_PER_SHEET = 6;
// An undefined progress selects the still.
const PROGRESS_COLUMNS = [undefined, 0, 0.5, 1];

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { language: { type: 'string', default: 'en' } },
});

const writeSheet = async (name, cells, columnCount) => {
  const groups = cells.map(({ drawingId, progress }, index) => {
    const x = (index % columnCount) * CELL.width;
    const y = Math.floor(index / columnCount) * CELL.height;
    const drawing = renderDrawingSvg(drawingId, { progress, language: values.language });
    const label = `<text y="${FRAME.height + 19}" font-size="16">${drawingId} ${progress ?? ''}</text>`;
    return `<g transform="translate(${x} ${y})">${drawing}${label}</g>`;
  });
  const width = columnCount * CELL.width;
  const height = Math.ceil(cells.length / columnCount) * CELL.height;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${groups.join('')}</svg>`;
  const filePath = `${OUTPUT_DIRECTORY}/${name}.png`;
  await sharp(Buffer.from(svg)).flatten({ background: 'white' }).toFile(filePath);
  console.log(filePath);
};

const drawingIds = positionals.length > 0 ? positionals : DRAWING_IDS;
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeSheet(
  'stills',
  drawingIds.map(drawingId => ({ drawingId })),
  5,
);
for (let start = 0; start < drawingIds.length; start += DRAWINGS_PER_SHEET) {
  const cells = drawingIds
    .slice(start, start + DRAWINGS_PER_SHEET)
    .flatMap(drawingId => PROGRESS_COLUMNS.map(progress => ({ drawingId, progress })));
  await writeSheet(`poses-${start / DRAWINGS_PER_SHEET + 1}`, cells, PROGRESS_COLUMNS.length);
}
