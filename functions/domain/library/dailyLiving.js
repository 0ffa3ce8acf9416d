import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'OT',
  area: 'daily-living',
  stopWhen: {
    en: 'Stop if your shoulder hurts, or if you feel dizzy or unsteady. Call 911 for sudden weakness, a drooping face or new trouble speaking.',
    es: 'Pare si le duele el hombro, se marea o pierde el equilibrio. Llame al 911 si de repente tiene debilidad, la cara caída o una nueva dificultad para hablar.',
  },
};

export const DAILY_LIVING_EXERCISES = defineExercises(GROUP, [
  {
    id: 'cup-to-mouth',
    dose: { sets: 2, reps: 8, timesPerWeek: 7 },
    en: {
      title: 'Lifting a cup',
      steps: [
        'Sit at a table with an empty plastic cup.',
        'Wrap your fingers around the cup.',
        'Bring it slowly to your mouth.',
        'Set it down and let go.',
      ],
    },
    es: {
      title: 'Levantar un vaso',
      steps: [
        'Siéntese a una mesa con un vaso de plástico vacío.',
        'Rodee el vaso con los dedos.',
        'Llévelo despacio a la boca.',
        'Bájelo y suéltelo.',
      ],
    },
  },
  {
    id: 'shelf-reach',
    dose: { sets: 2, reps: 8, timesPerWeek: 5 },
    en: {
      title: 'Reaching a shelf',
      steps: [
        'Stand at a counter and hold on with one hand.',
        'Pick up a light can with your other hand.',
        'Lift it onto a shelf.',
        'Bring it back down to the counter.',
      ],
    },
    es: {
      title: 'Alcanzar un estante',
      steps: [
        'Párese frente a un mostrador y sujétese con una mano.',
        'Tome una lata ligera con la otra mano.',
        'Súbala a un estante.',
        'Vuelva a bajarla al mostrador.',
      ],
    },
  },
  {
    id: 'hair-brushing',
    dose: { sets: 2, reps: 8, timesPerWeek: 7 },
    en: {
      title: 'Brushing your hair',
      steps: [
        'Sit or stand tall and hold a hairbrush.',
        'Lift the brush to the top of your head.',
        'Brush slowly down the side of your head.',
        'Lower your arm and rest.',
      ],
    },
    es: {
      title: 'Cepillarse el cabello',
      steps: [
        'De pie o en una silla, tome un cepillo.',
        'Suba el cepillo hasta arriba de la cabeza.',
        'Cepille despacio hacia abajo, por un lado de la cabeza.',
        'Baje el brazo y descanse.',
      ],
    },
  },
  {
    id: 'table-wiping',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Wiping a table',
      steps: [
        'Stand at a firm table and lean on your stronger hand.',
        'Put your other hand flat on a cloth.',
        'Wipe away from you until your elbow is straight.',
        'Pull the cloth back.',
      ],
    },
    es: {
      title: 'Limpiar una mesa',
      steps: [
        'Párese frente a una mesa firme y apóyese en la mano más fuerte.',
        'Ponga la otra mano plana sobre un trapo.',
        'Limpie hacia adelante hasta estirar el codo.',
        'Regrese el trapo hacia usted.',
      ],
    },
  },
  {
    id: 'sock-reach',
    dose: { sets: 2, reps: 5, timesPerWeek: 5 },
    en: {
      title: 'Reaching for your socks',
      steps: [
        'Sit in a firm chair with both feet flat.',
        'Slide your hands down your leg toward your ankle.',
        'Go only as far as you feel steady.',
        'Sit back up slowly.',
      ],
      stopWhen:
        'Stop if you feel dizzy or unsteady. Skip this if you were told not to bend forward after hip or back surgery.',
    },
    es: {
      title: 'Alcanzar los calcetines',
      steps: [
        'Siéntese en una silla firme con los pies apoyados.',
        'Deslice las manos por la pierna hacia el tobillo.',
        'Baje solo hasta donde se sienta estable.',
        'Enderécese despacio.',
      ],
      stopWhen:
        'Pare si se marea o pierde el equilibrio. No lo haga si le indicaron no inclinarse después de una cirugía de cadera o de espalda.',
    },
  },
]);
