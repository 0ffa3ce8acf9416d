import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'PT',
  area: 'balance',
  stopWhen: {
    en: 'Stop and sit down if you feel dizzy or think you might fall. Always keep a firm support within reach.',
    es: 'Pare y siéntese si se marea o cree que puede caerse. Tenga siempre un apoyo firme a su alcance.',
  },
};

export const BALANCE_EXERCISES = defineExercises(GROUP, [
  {
    id: 'single-leg-stand',
    dose: { sets: 3, holdSec: 15, timesPerWeek: 7 },
    en: {
      title: 'Standing on one leg',
      steps: [
        'Stand tall and hold on to a counter.',
        'Lift one foot off the floor.',
        'Look straight ahead and hold your balance.',
        'Put your foot down and change sides.',
      ],
    },
    es: {
      title: 'Pararse en una pierna',
      steps: [
        'Póngase de pie y sujétese de un mostrador.',
        'Levante un pie del piso.',
        'Mire al frente y mantenga el equilibrio.',
        'Baje el pie y cambie de lado.',
      ],
    },
  },
  {
    id: 'heel-to-toe-stand',
    dose: { sets: 3, holdSec: 20, timesPerWeek: 7 },
    en: {
      title: 'Heel-to-toe stand',
      steps: [
        'Stand beside a rail or counter and hold on.',
        'Put one foot right in front of the other, heel touching toes.',
        'Look straight ahead and hold your balance.',
        'Change feet.',
      ],
    },
    es: {
      title: 'Pararse con un pie delante del otro',
      steps: [
        'Párese junto a un pasamanos o un mostrador y sujétese.',
        'Ponga un pie justo delante del otro, con el talón tocando los dedos.',
        'Mire al frente y mantenga el equilibrio.',
        'Cambie de pie.',
      ],
    },
  },
  {
    id: 'side-steps',
    dose: { sets: 2, reps: 10, timesPerWeek: 5 },
    en: {
      title: 'Side steps',
      steps: [
        'Stand with a rail or counter within reach.',
        'Step to the side with one foot.',
        'Bring your other foot next to it.',
        'Take a few steps one way, then come back.',
      ],
    },
    es: {
      title: 'Pasos de lado',
      steps: [
        'Párese con un pasamanos o un mostrador a su alcance.',
        'Dé un paso hacia el lado con un pie.',
        'Acerque el otro pie.',
        'Dé unos pasos hacia un lado y luego regrese.',
      ],
    },
  },
]);
