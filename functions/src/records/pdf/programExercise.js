import { hasDrawing, renderDrawingSvg } from '../../../domain/drawing/index.js';
import { formatDose, formatFrequency } from '../../../domain/format/dose.js';
import { getExerciseText } from '../../../domain/plans/exerciseText.js';
import { COLORS, CONTENT_WIDTH, createPanel } from './layout.js';

const PICTURE_WIDTH = 200;
const PICTURE_GAP = 16;

const buildPicture = ({ imageId, drawingId }, photos, language) => {
  if (imageId) {
    const image = `data:image/jpeg;base64,${photos.get(imageId).toString('base64')}`;
    return { image, fit: [PICTURE_WIDTH, PICTURE_WIDTH] };
  }
  if (!hasDrawing(drawingId)) return null;
  return { svg: renderDrawingSvg(drawingId, { language }), width: PICTURE_WIDTH };
};

const buildSteps = (steps, picture) => {
  const list = { ol: steps.map(step => ({ text: step, marginBottom: 3 })) };
  if (!picture) return list;
  return {
    columns: [
      { width: PICTURE_WIDTH + PICTURE_GAP, stack: [picture] },
      { width: CONTENT_WIDTH - PICTURE_WIDTH - PICTURE_GAP, ...list },
    ],
  };
};

const buildLabeledText = (label, text) => ({ text: [{ text: `${label}: `, bold: true }, { text }], fontSize: 14 });

/** `number` matches the item's row in the week grid. pdfmake splits a block taller than a page. */
export const buildExercise = (item, { number, photos }, format) => {
  const { t, language } = format;
  const { title, steps, words, stopWhen } = getExerciseText(item.exercise, language);
  const dose = `${formatDose(item, format)} · ${formatFrequency(item.timesPerWeek, format)}`;
  return {
    unbreakable: true,
    marginBottom: 26,
    stack: [
      { text: `${number}. ${title}`, fontSize: 20, bold: true, lineHeight: 1 },
      { text: dose, bold: true, color: COLORS.accent, margin: [0, 2, 0, 8] },
      buildSteps(steps, buildPicture(item.exercise, photos, language)),
      words.length > 0 &&
        createPanel([
          { text: t('instructions.words'), bold: true },
          { text: words.join('  ·  '), fontSize: 20 },
        ]),
      item.note && createPanel([buildLabeledText(t('document.program.therapistNote'), item.note)]),
      stopWhen && createPanel([buildLabeledText(t('instructions.stopWhen'), stopWhen)], COLORS.attentionTint),
    ].filter(Boolean),
  };
};
