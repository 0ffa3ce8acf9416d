/** Ordered by urgency. */
const ADVICE_IDS = ['call911', 'emergencyDepartment', 'crisisLine', 'callDoctor', 'tellTherapist'];

const defineSign = (id, adviceId, en, es) => ({ id, adviceId, label: { en, es } });

export const EMERGENCY_SIGNS = [
  defineSign(
    'chest',
    'call911',
    'Chest pain or pressure, sudden shortness of breath, or coughing blood',
    'Dolor o presión en el pecho, falta de aire repentina o tos con sangre',
  ),
  defineSign(
    'weakness',
    'call911',
    'A drooping face, or weakness on one side',
    'Cara caída o debilidad en un lado del cuerpo',
  ),
  defineSign(
    'suddenChange',
    'call911',
    'A sudden change in speech, sight or balance, or a sudden severe headache',
    'Un cambio repentino en el habla, la vista o el equilibrio, o un dolor de cabeza fuerte y repentino',
  ),
  defineSign('choking', 'call911', 'Choking', 'Atragantamiento'),
  defineSign(
    'headInjury',
    'call911',
    'A blow to the head, with confusion or vomiting',
    'Un golpe en la cabeza, con confusión o vómitos',
  ),
  defineSign(
    'saddleNumbness',
    'emergencyDepartment',
    'Numbness between the legs, or loss of bladder or bowel control',
    'Entumecimiento entre las piernas o pérdida del control de la vejiga o del intestino',
  ),
];

export const URGENT_SIGNS = [
  defineSign(
    'calf',
    'callDoctor',
    'A painful, hot or swollen calf',
    'Una pantorrilla dolorida, caliente o hinchada',
  ),
  defineSign(
    'infection',
    'callDoctor',
    'A red or draining wound, or a fever',
    'Una herida roja o que supura, o fiebre',
  ),
  defineSign('fall', 'tellTherapist', 'A fall', 'Una caída'),
  defineSign(
    'mealCough',
    'tellTherapist',
    'Coughing at meals, with a wet voice',
    'Tos al comer, con la voz húmeda',
  ),
];

const SELF_HARM_SIGN = defineSign(
  'selfHarm',
  'crisisLine',
  'Thoughts of suicide or self-harm',
  'Pensamientos de suicidio o de hacerse daño',
);

export const WARNING_SIGNS = [...EMERGENCY_SIGNS, ...URGENT_SIGNS, SELF_HARM_SIGN];

export const getWarningSignLabel = (signId, language) =>
  WARNING_SIGNS.find(sign => sign.id === signId).label[language];

/** The ids of the signs reported in `answers`, which may be incomplete. */
export const listWarningSignIds = ({ emergencySigns = [], urgentSigns = [], selfHarm }) => [
  ...emergencySigns,
  ...urgentSigns,
  ...(selfHarm === 'yes' ? [SELF_HARM_SIGN.id] : []),
];

/** Groups `signIds` by their advice, most urgent first. */
export const listAdvice = signIds =>
  ADVICE_IDS.map(adviceId => ({
    adviceId,
    signIds: WARNING_SIGNS.filter(
      sign => sign.adviceId === adviceId && signIds.includes(sign.id),
    ).map(sign => sign.id),
  })).filter(advice => advice.signIds.length > 0);
