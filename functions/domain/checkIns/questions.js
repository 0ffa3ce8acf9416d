// The questionnaire. Forms, the schema, the model's input and exports all derive from this table.
import { DISCIPLINES } from '../people.js';
import { EMERGENCY_SIGNS, URGENT_SIGNS } from './warningSigns.js';

export const SCALE_MAX = 10;

export const NONE_LABEL = { en: 'None of these', es: 'Nada de esto' };

const defineOption = (id, en, es) => ({ id, label: { en, es } });

const defineQuestion = properties => ({
  disciplines: DISCIPLINES,
  ...properties,
});

const DIFFICULTY_OPTIONS = [
  defineOption('easy', 'Not hard', 'Nada difícil'),
  defineOption('slightlyHard', 'A little hard', 'Un poco difícil'),
  defineOption('veryHard', 'Very hard', 'Muy difícil'),
  defineOption('needsHelp', 'I can’t do it without help', 'No puedo hacerlo sin ayuda'),
];

/** `type` is 'single' (one option id), 'multiple' (a list of them) or 'scale' (0 to SCALE_MAX). */
export const QUESTIONS = [
  defineQuestion({
    id: 'emergencySigns',
    type: 'multiple',
    text: {
      en: 'Is any of this new, or suddenly worse?',
      es: '¿Algo de esto es nuevo o empeoró de repente?',
    },
    options: EMERGENCY_SIGNS,
  }),
  defineQuestion({
    id: 'urgentSigns',
    type: 'multiple',
    text: {
      en: 'And is any of this new, or suddenly worse?',
      es: '¿Y algo de esto es nuevo o empeoró de repente?',
    },
    options: URGENT_SIGNS,
  }),
  defineQuestion({
    id: 'selfHarm',
    type: 'single',
    text: {
      en: 'Have you had thoughts of suicide, or of hurting yourself?',
      es: '¿Ha tenido pensamientos de suicidio o de hacerse daño?',
    },
    options: [defineOption('no', 'No', 'No'), defineOption('yes', 'Yes', 'Sí')],
  }),
  defineQuestion({
    id: 'pain',
    type: 'scale',
    text: {
      en: 'How much pain do you have right now?',
      es: '¿Cuánto dolor tiene en este momento?',
    },
    minLabel: { en: 'No pain', es: 'Sin dolor' },
    maxLabel: { en: 'Worst pain', es: 'El peor dolor' },
  }),
  defineQuestion({
    id: 'symptoms',
    type: 'multiple',
    text: { en: 'What has bothered you this week?', es: '¿Qué le ha molestado esta semana?' },
    options: [
      defineOption('stiffness', 'Stiffness', 'Rigidez'),
      defineOption('swelling', 'Swelling', 'Hinchazón'),
      defineOption('tiredness', 'Tiredness', 'Cansancio'),
      defineOption('poorSleep', 'Poor sleep', 'Dormir mal'),
      defineOption('dizziness', 'Dizziness', 'Mareo'),
      defineOption('lowMood', 'Low mood or worry', 'Desánimo o preocupación'),
    ],
  }),
  defineQuestion({
    id: 'functionChange',
    type: 'single',
    text: {
      en: 'Compared with last week, how are you managing day to day?',
      es: 'En comparación con la semana pasada, ¿cómo le va en el día a día?',
    },
    options: [
      defineOption('better', 'Better', 'Mejor'),
      defineOption('same', 'About the same', 'Más o menos igual'),
      defineOption('worse', 'Worse', 'Peor'),
    ],
  }),
  defineQuestion({
    id: 'mobility',
    type: 'single',
    disciplines: ['PT'],
    text: {
      en: 'How hard is it to move around, such as walking or reaching?',
      es: '¿Qué tan difícil le resulta moverse, como caminar o alcanzar algo?',
    },
    options: DIFFICULTY_OPTIONS,
  }),
  defineQuestion({
    id: 'selfCare',
    type: 'single',
    disciplines: ['OT'],
    text: {
      en: 'How hard is it to wash, dress and eat?',
      es: '¿Qué tan difícil le resulta asearse, vestirse y comer?',
    },
    options: DIFFICULTY_OPTIONS,
  }),
  defineQuestion({
    id: 'speechRating',
    type: 'scale',
    disciplines: ['SLP'],
    text: { en: 'How was your talking this week?', es: '¿Cómo le fue al hablar esta semana?' },
    minLabel: { en: 'Very hard', es: 'Muy difícil' },
    maxLabel: { en: 'Easy and clear', es: 'Fácil y claro' },
  }),
  defineQuestion({
    id: 'barriers',
    type: 'multiple',
    text: {
      en: 'Does anything get in the way of your exercises?',
      es: '¿Hay algo que le impida hacer sus ejercicios?',
    },
    options: [
      defineOption('painful', 'They hurt', 'Me causan dolor'),
      defineOption('tooHard', 'They are too hard', 'Son demasiado difíciles'),
      defineOption('unsureHow', 'I’m not sure how to do them', 'No sé bien cómo hacerlos'),
      defineOption('forgetting', 'I forget', 'Se me olvidan'),
      defineOption('noTime', 'I don’t have time', 'No tengo tiempo'),
    ],
  }),
];

export const listQuestions = disciplines =>
  QUESTIONS.filter(question =>
    question.disciplines.some(discipline => disciplines.includes(discipline)),
  );

export const listAnsweredQuestions = answers =>
  QUESTIONS.filter(question => answers[question.id] !== undefined);

/** The text of each option that `answer` selects, or of its position on the scale. */
export const listAnswerLabels = (question, answer, language) => {
  if (question.type === 'scale') return [`${answer} / ${SCALE_MAX}`];
  const optionIds = question.type === 'multiple' ? answer : [answer];
  if (optionIds.length === 0) return [NONE_LABEL[language]];
  return question.options
    .filter(option => optionIds.includes(option.id))
    .map(option => option.label[language]);
};
