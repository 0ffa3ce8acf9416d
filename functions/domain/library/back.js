import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'PT',
  area: 'back',
  stopWhen: {
    en: 'Stop if pain, tingling or numbness spreads down your leg. Get emergency care for new leg weakness or loss of bladder or bowel control.',
    es: 'Pare si el dolor, el hormigueo o el entumecimiento bajan por la pierna. Busque atención de emergencia si nota debilidad nueva en las piernas o pierde el control de la vejiga o el intestino.',
  },
};

export const BACK_EXERCISES = defineExercises(GROUP, [
  {
    id: 'bridges',
    dose: { sets: 2, reps: 10, timesPerWeek: 5 },
    en: {
      title: 'Bridges',
      steps: [
        'Lie on your back with your knees bent and your feet flat.',
        'Squeeze your bottom and lift your hips.',
        'Pause when your body is straight from shoulders to knees.',
        'Lower your hips slowly.',
      ],
    },
    es: {
      title: 'Puente',
      steps: [
        'Acuéstese boca arriba con las rodillas dobladas y los pies apoyados.',
        'Apriete los glúteos y levante las caderas.',
        'Haga una pausa al formar una línea de los hombros a las rodillas.',
        'Baje las caderas despacio.',
      ],
    },
  },
  {
    id: 'knee-to-chest',
    dose: { sets: 3, holdSec: 20, timesPerWeek: 7 },
    en: {
      title: 'Knee to chest',
      steps: [
        'Lie on your back with your knees bent.',
        'Bring one knee up and hold it with your hands.',
        'Pull it gently toward your chest.',
        'Hold and breathe, then lower your foot.',
      ],
    },
    es: {
      title: 'Rodilla al pecho',
      steps: [
        'Acuéstese boca arriba con las rodillas dobladas.',
        'Suba una rodilla y sujétela con las manos.',
        'Acérquela con suavidad al pecho.',
        'Mantenga y respire. Luego baje el pie.',
      ],
    },
  },
  {
    id: 'cat-cow',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Cat and cow',
      steps: [
        'Get on your hands and knees.',
        'Breathe in, let your belly sink and look a little ahead.',
        'Breathe out, round your back up and lower your head.',
        'Move slowly between the two.',
      ],
    },
    es: {
      title: 'Gato y vaca',
      steps: [
        'Apóyese en las manos y las rodillas.',
        'Inhale, deje bajar el abdomen y mire un poco al frente.',
        'Exhale, redondee la espalda y baje la cabeza.',
        'Pase despacio de una posición a la otra.',
      ],
    },
  },
  {
    id: 'bird-dog',
    dose: { sets: 2, reps: 8, timesPerWeek: 3 },
    en: {
      title: 'Opposite arm and leg reach',
      steps: [
        'Get on your hands and knees and tighten your belly.',
        'Reach one arm forward and the opposite leg back.',
        'Keep your back flat while you count to three.',
        'Come back and change sides.',
      ],
    },
    es: {
      title: 'Estirar brazo y pierna contrarios',
      steps: [
        'Apóyese en las manos y las rodillas y apriete el abdomen.',
        'Estire un brazo al frente y la pierna contraria hacia atrás.',
        'Mantenga la espalda plana mientras cuenta hasta tres.',
        'Regrese y cambie de lado.',
      ],
    },
  },
  {
    id: 'press-ups',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Back press-ups',
      steps: [
        'Lie on your stomach with your hands by your shoulders.',
        'Press with your arms to lift your chest.',
        'Keep your hips down and your back relaxed.',
        'Lower yourself slowly.',
      ],
    },
    es: {
      title: 'Extender la espalda boca abajo',
      steps: [
        'Acuéstese boca abajo con las manos junto a los hombros.',
        'Empuje con los brazos para levantar el pecho.',
        'Mantenga las caderas abajo y la espalda relajada.',
        'Baje despacio.',
      ],
    },
  },
]);
