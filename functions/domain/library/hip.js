import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'PT',
  area: 'hip',
  stopWhen: {
    en: 'Stop if you feel sharp pain in your hip, groin or knee, or if you feel dizzy or unsteady.',
    es: 'Pare si siente un dolor agudo en la cadera, la ingle o la rodilla, o si se marea o pierde el equilibrio.',
  },
};

export const HIP_EXERCISES = defineExercises(GROUP, [
  {
    id: 'sit-to-stand',
    dose: { sets: 2, reps: 8, timesPerWeek: 7 },
    en: {
      title: 'Sit to stand',
      steps: [
        'Sit near the front of a firm chair that cannot slide.',
        'Put your feet flat, a little behind your knees.',
        'Lean forward and stand up tall. Push with your hands if you need to.',
        'Sit back down slowly.',
      ],
    },
    es: {
      title: 'Levantarse de la silla',
      steps: [
        'Siéntese cerca del borde de una silla firme que no se deslice.',
        'Apoye los pies un poco detrás de las rodillas.',
        'Inclínese hacia adelante y póngase de pie. Use las manos si lo necesita.',
        'Vuelva a sentarse despacio.',
      ],
    },
  },
  {
    id: 'side-leg-lift',
    dose: { sets: 2, reps: 10, timesPerWeek: 5 },
    en: {
      title: 'Standing side leg lift',
      steps: [
        'Stand beside a counter and hold on with one hand.',
        'Lift your leg out to the side, with your toes facing forward.',
        'Keep your body upright.',
        'Lower your leg slowly.',
      ],
    },
    es: {
      title: 'Elevar la pierna hacia el lado',
      steps: [
        'Párese junto a un mostrador y sujétese con una mano.',
        'Levante la pierna hacia el lado, con la punta del pie al frente.',
        'Mantenga el cuerpo derecho.',
        'Baje la pierna despacio.',
      ],
    },
  },
  {
    id: 'backward-leg-lift',
    dose: { sets: 2, reps: 10, timesPerWeek: 5 },
    en: {
      title: 'Standing backward leg lift',
      steps: [
        'Stand tall and hold on to a counter.',
        'Move your leg back, keeping your knee straight.',
        'Do not arch your back.',
        'Bring your leg back slowly.',
      ],
    },
    es: {
      title: 'Llevar la pierna hacia atrás',
      steps: [
        'Póngase de pie y sujétese de un mostrador.',
        'Lleve la pierna hacia atrás sin doblar la rodilla.',
        'No arquee la espalda.',
        'Regrese la pierna despacio.',
      ],
    },
  },
  {
    id: 'seated-marching',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Seated marching',
      steps: [
        'Sit tall with your feet flat on the floor.',
        'Lift one knee without leaning back.',
        'Lower it slowly.',
        'Do the same with your other knee.',
      ],
    },
    es: {
      title: 'Marchar en una silla',
      steps: [
        'Siéntese con la espalda recta y los pies en el piso.',
        'Levante una rodilla sin inclinarse hacia atrás.',
        'Bájela despacio.',
        'Haga lo mismo con la otra rodilla.',
      ],
    },
  },
  {
    id: 'hamstring-stretch',
    dose: { sets: 3, holdSec: 30, timesPerWeek: 7 },
    en: {
      title: 'Seated hamstring stretch',
      steps: [
        'Sit near the front of a firm chair.',
        'Straighten one leg and rest your heel on the floor.',
        'Lean forward from your hips with your back straight.',
        'Hold when you feel a stretch behind your thigh.',
      ],
    },
    es: {
      title: 'Estirar la parte de atrás del muslo',
      steps: [
        'Siéntese cerca del borde de una silla firme.',
        'Estire una pierna y apoye el talón en el piso.',
        'Inclínese desde las caderas con la espalda recta.',
        'Mantenga al sentir el estiramiento detrás del muslo.',
      ],
    },
  },
]);
