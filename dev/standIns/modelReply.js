import { listWarningSignIds } from '../../functions/domain/checkIns/warningSigns.js';

const SEVERE_PAIN = 9;
const HARD_ANSWERS = ['veryHard', 'needsHelp'];

const SENTENCES = {
  en: {
    warningSign: 'You reported a warning sign that needs attention.',
    better: 'You are managing better than last week.',
    same: 'You are managing about the same as last week.',
    worse: 'This week has been harder than the last.',
    describePain: pain =>
      pain === 0 ? 'You have no pain right now.' : `Your pain is ${pain} out of 10.`,
    describeSpeech: rating => `You rated your talking ${rating} out of 10.`,
    describeAdherence: percent => `You did ${percent}% of your exercises in the past 7 days.`,
  },
  es: {
    warningSign: 'Indicó una señal de alarma que necesita atención.',
    better: 'Le va mejor que la semana pasada.',
    same: 'Le va más o menos igual que la semana pasada.',
    worse: 'Esta semana ha sido más difícil que la anterior.',
    describePain: pain =>
      pain === 0 ? 'Ahora no tiene dolor.' : `Su dolor es de ${pain} sobre 10.`,
    describeSpeech: rating => `Calificó su habla con ${rating} sobre 10.`,
    describeAdherence: percent => `Hizo el ${percent}% de sus ejercicios en los últimos 7 días.`,
  },
};

const composeSummary = ({ language, answers, exerciseMetrics: { adherencePercent } }) => {
  const sentences = SENTENCES[language];
  return [
    listWarningSignIds(answers).length > 0 && sentences.warningSign,
    sentences[answers.functionChange],
    sentences.describePain(answers.pain),
    answers.speechRating !== undefined && sentences.describeSpeech(answers.speechRating),
    adherencePercent !== null && sentences.describeAdherence(adherencePercent),
  ]
    .filter(Boolean)
    .join(' ');
};

const selectFocusAreas = ({ answers }) => {
  const { symptoms, barriers, urgentSigns } = answers;
  const isRelevant = {
    painControl: answers.pain >= 5 || barriers.includes('painful'),
    balance: urgentSigns.includes('fall') || symptoms.includes('dizziness'),
    swallowing: urgentSigns.includes('mealCough'),
    mood: answers.selfHarm === 'yes' || symptoms.includes('lowMood'),
    communication: answers.speechRating <= 6,
    dailyTasks: HARD_ANSWERS.includes(answers.selfCare),
    swelling: symptoms.includes('swelling'),
    movement: symptoms.includes('stiffness') || HARD_ANSWERS.includes(answers.mobility),
    exerciseTechnique: barriers.includes('unsureHow') || barriers.includes('tooHard'),
    restAndSleep: symptoms.includes('poorSleep') || symptoms.includes('tiredness'),
    exerciseRoutine: true,
  };
  return Object.keys(isRelevant)
    .filter(focusArea => isRelevant[focusArea])
    .slice(0, 3);
};

export const composeReply = input => ({
  summary: composeSummary(input),
  risk: input.answers.pain >= SEVERE_PAIN ? 'high' : input.minimumRisk,
  focusAreas: selectFocusAreas(input),
});
