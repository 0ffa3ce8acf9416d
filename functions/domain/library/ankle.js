import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'PT',
  area: 'ankle',
  stopWhen: {
    en: 'Stop if you feel sharp pain in your ankle or heel. Call your doctor right away if your calf is painful, warm or swollen.',
    es: 'Pare si siente un dolor agudo en el tobillo o el talón. Llame a su médico de inmediato si tiene dolor, calor o hinchazón en la pantorrilla.',
  },
};

export const ANKLE_EXERCISES = defineExercises(GROUP, [
  {
    id: 'ankle-pumps',
    dose: { sets: 2, reps: 15, timesPerWeek: 14 },
    en: {
      title: 'Ankle pumps',
      steps: [
        'Lie on your back with a rolled towel under your lower leg.',
        'Pull your toes up toward you.',
        'Point your toes away from you.',
        'Keep going at a slow, steady pace.',
      ],
    },
    es: {
      title: 'Bombeo de tobillo',
      steps: [
        'Acuéstese boca arriba con una toalla enrollada bajo la pantorrilla.',
        'Lleve la punta del pie hacia usted.',
        'Empuje la punta del pie hacia adelante.',
        'Siga a un ritmo lento y constante.',
      ],
    },
  },
  {
    id: 'heel-raises',
    dose: { sets: 2, reps: 10, timesPerWeek: 5 },
    en: {
      title: 'Heel raises',
      steps: [
        'Stand tall and hold on to a counter.',
        'Rise up onto the balls of your feet.',
        'Lower your heels slowly.',
      ],
    },
    es: {
      title: 'Elevar los talones',
      steps: [
        'Póngase de pie y sujétese de un mostrador.',
        'Suba hasta quedar de puntillas.',
        'Baje los talones despacio.',
      ],
    },
  },
  {
    id: 'calf-stretch',
    dose: { sets: 3, holdSec: 30, timesPerWeek: 7 },
    en: {
      title: 'Calf stretch',
      steps: [
        'Put both hands on a wall and step one foot back.',
        'Keep your back knee straight and that heel down.',
        'Bend your front knee until you feel a stretch in your back calf.',
        'Hold still and breathe.',
      ],
    },
    es: {
      title: 'Estirar la pantorrilla',
      steps: [
        'Apoye las manos en la pared y lleve un pie hacia atrás.',
        'Mantenga la rodilla de atrás estirada y ese talón en el piso.',
        'Doble la rodilla de adelante hasta sentir que se estira la pantorrilla de atrás.',
        'Mantenga la posición y respire.',
      ],
    },
  },
]);
