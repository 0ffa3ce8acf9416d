import { HIGH_PAIN_THRESHOLD } from '../../../domain/logs/rules.js';
import { COLORS, createMutedText, createPanel, createTitle } from './layout.js';
import { buildExercise } from './programExercise.js';
import { buildWeekGrid } from './weekGrid.js';

const describePlanDates = ({ version, effectiveFrom, endDate }, { t, formatDate }) =>
  t(endDate ? 'document.program.datesWithEnd' : 'document.program.dates', {
    version,
    from: formatDate(effectiveFrom),
    to: endDate && formatDate(endDate),
  });

const buildPrecautions = ({ precautions }, { t }) => {
  const paragraphs = [precautions, t('document.program.safety', { pain: HIGH_PAIN_THRESHOLD })];
  return createPanel(
    [
      { text: t('document.program.precautions'), bold: true, color: COLORS.attention },
      ...paragraphs.filter(Boolean).map(text => ({ text, marginTop: 3 })),
    ],
    COLORS.attentionTint,
  );
};

const buildPlan = (plan, { patient, therapists, photos }, format) => {
  const { t } = format;
  return [
    createTitle(t('document.program.title'), patient.name),
    {
      text: `${t(`disciplines.${plan.discipline}`)} · ${therapists[plan.therapistId].name}`,
      bold: true,
    },
    createMutedText(describePlanDates(plan, format)),
    buildPrecautions(plan, format),
    { text: t('document.program.tickHint'), margin: [0, 12, 0, 6] },
    buildWeekGrid(plan, format),
    {
      pageBreak: 'before',
      stack: plan.items.map((item, index) =>
        buildExercise(item, { number: index + 1, photos }, format),
      ),
    },
  ];
};

/** Each plan starts with a page of precautions and tick boxes; its exercises follow. */
export const buildProgramDocument = (program, format) => ({
  kind: 'program',
  patient: program.patient,
  fontSize: 16,
  content: program.plans.map((plan, index) => ({
    stack: buildPlan(plan, program, format),
    pageBreak: index > 0 ? 'before' : undefined,
  })),
});
