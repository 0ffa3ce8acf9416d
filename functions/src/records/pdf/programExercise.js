import { hasDrawing, renderDrawingSvg } from '../../../domain/drawing/index.js';
import { formatDose, formatFrequency } from '../../../domain/format/dose.js';
import { getExerciseText } from '../../../domain/plans/exerciseText.js';
import { COLORS, CONTENT_WIDTH, createPanel } from './layout.js';

const PICTURE_WIDTH = 200;
const PICTURE_GAP = 14;
const STEP_NUMBER_WIDTH = 26;

const buildPicture = ({ imageId, drawingId }, photos, language) => {
  if (photos.has(imageId)) {
    const image = `data:image/jpeg;base64,${photos.get(imageId).toString('base64')}`;
    return { image, fit: [PICTURE_WIDTH, PICTURE_WIDTH] };
  }
  if (!hasDrawing(drawingId)) return null;
  return { svg: renderDrawingSvg(drawingId, { language }), width: PICTURE_WIDTH };
};

// Not an `ol`: pdfmake writes its number after the first line, where a screen reader then says it.
const buildStepList = (steps, width) => ({
  width,
  stack: steps.map((step, index) => ({
    columns: [
      { width: STEP_NUMBER_WIDTH, text: `${index + 1}.`, bold: true, color: COLORS.accent },
      { width: width - STEP_NUMBER_WIDTH, text: step },
    ],
    marginBottom: 3,
  })),
});

const buildSteps = (steps, picture) => {
  if (!picture) return buildStepList(steps, CONTENT_WIDTH);
  const width = PICTURE_WIDTH + PICTURE_GAP;
  return { columns: [{ width, stack: [picture] }, buildStepList(steps, CONTENT_WIDTH - width)] };
};

const buildLabeledText = (label, text) => ({
  text: [{ text: `${label}: `, bold: true }, { text }],
  fontSize: 14,
});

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
      stopWhen &&
        createPanel([buildLabeledText(t('instructions.stopWhen'), stopWhen)], COLORS.attentionTint),
    ].filter(Boolean),
  };
};
