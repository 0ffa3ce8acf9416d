import { STARTER_EXERCISES } from './exercises.js';

const createItems = exerciseIds =>
  exerciseIds.map(exerciseId => ({
    exerciseId,
    ...STARTER_EXERCISES.find(exercise => exercise.id === exerciseId).dose,
  }));

export const STARTER_TEMPLATES = [
  {
    id: 'knee-replacement',
    discipline: 'PT',
    title: { en: 'Knee replacement', es: 'Reemplazo de rodilla' },
    precautions: {
      en: 'Use your walker or cane as you were shown. Do not rest with a pillow under your knee. Call your doctor right away for calf pain, a fever or a wound that leaks.',
      es: 'Use el andador o el bastón como le enseñaron. No descanse con una almohada bajo la rodilla. Llame a su médico de inmediato si tiene dolor en la pantorrilla, fiebre o secreción en la herida.',
    },
    items: createItems([
      'ankle-pumps',
      'quad-sets',
      'heel-slides',
      'straight-leg-raise',
      'seated-knee-extension',
      'sit-to-stand',
    ]),
  },
  {
    id: 'low-back',
    discipline: 'PT',
    title: { en: 'Low back pain', es: 'Dolor de espalda baja' },
    precautions: {
      en: 'Move within your comfort and keep breathing. Stop any exercise that sends pain farther down your leg.',
      es: 'Muévase sin forzar y no aguante la respiración. Pare cualquier ejercicio que haga bajar el dolor por la pierna.',
    },
    items: createItems(['knee-to-chest', 'cat-cow', 'bridges', 'bird-dog', 'hamstring-stretch']),
  },
  {
    id: 'shoulder',
    discipline: 'PT',
    title: { en: 'Shoulder motion and strength', es: 'Movilidad y fuerza del hombro' },
    precautions: {
      en: 'Do not push through sharp pain or lift heavy things overhead. After surgery, keep to the limits your surgeon gave you.',
      es: 'No siga si siente un dolor agudo ni levante cosas pesadas sobre la cabeza. Después de una cirugía, respete los límites que le dio su cirujano.',
    },
    items: createItems(['pendulum', 'table-slides', 'wall-walk', 'band-rows', 'side-arm-raise']),
  },
  {
    id: 'balance',
    discipline: 'PT',
    title: { en: 'Balance and fall prevention', es: 'Equilibrio y prevención de caídas' },
    precautions: {
      en: 'Wear firm shoes and clear the floor. Keep a counter within reach, and have someone nearby if you feel unsteady.',
      es: 'Use zapatos firmes y despeje el piso. Tenga un mostrador a su alcance y a alguien cerca si se siente inestable.',
    },
    items: createItems([
      'sit-to-stand',
      'heel-raises',
      'side-leg-lift',
      'side-steps',
      'heel-to-toe-stand',
      'single-leg-stand',
    ]),
  },
  {
    id: 'hand',
    discipline: 'OT',
    title: { en: 'Hand and wrist motion', es: 'Movilidad de la mano y la muñeca' },
    precautions: {
      en: 'Move gently and never force a joint. If you have a splint, wear it as you were shown. Raise your hand if it swells.',
      es: 'Muévase con suavidad y no fuerce las articulaciones. Si tiene una férula, úsela como le enseñaron. Eleve la mano si se hincha.',
    },
    items: createItems([
      'hook-fist',
      'knuckle-bends',
      'full-fist',
      'thumb-touches',
      'finger-spread',
      'wrist-bends',
    ]),
  },
  {
    id: 'stroke-daily-living',
    discipline: 'OT',
    title: { en: 'Daily living after a stroke', es: 'Vida diaria después de un derrame cerebral' },
    precautions: {
      en: 'Have someone nearby when you stand. Never let anyone pull on your weaker arm. Practice with things that are not hot, sharp or breakable.',
      es: 'Tenga a alguien cerca al ponerse de pie. No deje que nadie jale su brazo más débil. Practique con cosas que no quemen, corten ni se rompan.',
    },
    items: createItems([
      'table-wiping',
      'cup-to-mouth',
      'hair-brushing',
      'sock-reach',
      'shelf-reach',
    ]),
  },
  {
    id: 'aphasia',
    discipline: 'SLP',
    title: { en: 'Aphasia: finding words', es: 'Afasia: encontrar palabras' },
    precautions: {
      en: 'Practice in a quiet room, with a partner if you can. Take your time. Pointing, drawing and gestures all count.',
      es: 'Practique en un lugar tranquilo, con alguien si puede. Tómese su tiempo. Señalar, dibujar y hacer gestos también cuenta.',
    },
    items: createItems([
      'finishing-phrases',
      'naming-objects',
      'naming-categories',
      'everyday-phrases',
    ]),
  },
  {
    id: 'voice',
    discipline: 'SLP',
    title: { en: 'Voice care', es: 'Cuidado de la voz' },
    precautions: {
      en: 'Your voice should feel easy, never strained. Avoid shouting, whispering and clearing your throat.',
      es: 'La voz debe salir con facilidad, sin esfuerzo. Evite gritar, susurrar y carraspear.',
    },
    items: createItems(['straw-voice', 'humming', 'pitch-glides', 'long-vowel']),
  },
];
