import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'OT',
  area: 'hand',
  stopWhen: {
    en: 'Stop if you feel sharp pain, or if your fingers swell more, go numb or change color.',
    es: 'Pare si siente un dolor agudo, o si los dedos se hinchan más, se entumecen o cambian de color.',
  },
};

export const HAND_EXERCISES = defineExercises(GROUP, [
  {
    id: 'full-fist',
    dose: { sets: 2, reps: 10, timesPerWeek: 14 },
    en: {
      title: 'Make a fist',
      steps: [
        'Hold your hand up with your fingers straight.',
        'Slowly curl your fingers into a gentle fist.',
        'Keep your thumb on the outside.',
        'Open your hand all the way.',
      ],
    },
    es: {
      title: 'Cerrar el puño',
      steps: [
        'Levante la mano con los dedos estirados.',
        'Cierre los dedos despacio, sin apretar.',
        'Deje el pulgar por fuera.',
        'Abra la mano por completo.',
      ],
    },
  },
  {
    id: 'hook-fist',
    dose: { sets: 2, reps: 10, timesPerWeek: 14 },
    en: {
      title: 'Hook fist',
      steps: [
        'Hold your hand up with your fingers straight.',
        'Bend the top two joints of your fingers to make a hook.',
        'Keep your big knuckles straight.',
        'Straighten your fingers again.',
      ],
    },
    es: {
      title: 'Dedos en gancho',
      steps: [
        'Levante la mano con los dedos estirados.',
        'Doble las dos articulaciones de arriba para formar un gancho.',
        'Mantenga rectos los nudillos grandes.',
        'Vuelva a estirar los dedos.',
      ],
    },
  },
  {
    id: 'knuckle-bends',
    dose: { sets: 2, reps: 10, timesPerWeek: 14 },
    en: {
      title: 'Knuckle bends',
      steps: [
        'Hold your hand up with your fingers straight.',
        'Bend only at your big knuckles, so your fingers are flat like a tabletop.',
        'Lift your fingers back up.',
      ],
    },
    es: {
      title: 'Doblar los nudillos',
      steps: [
        'Levante la mano con los dedos estirados.',
        'Doble solo los nudillos grandes, con los dedos planos como una mesa.',
        'Vuelva a subir los dedos.',
      ],
    },
  },
  {
    id: 'finger-spread',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Finger spread',
      steps: [
        'Hold your hand flat with your fingers together.',
        'Spread your fingers as wide as is comfortable.',
        'Bring them together again.',
      ],
    },
    es: {
      title: 'Separar los dedos',
      steps: [
        'Ponga la mano plana con los dedos juntos.',
        'Separe los dedos hasta donde le resulte cómodo.',
        'Vuelva a juntarlos.',
      ],
    },
  },
  {
    id: 'thumb-bends',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Thumb across the palm',
      steps: [
        'Open your hand with your thumb out to the side.',
        'Bend your thumb toward the base of your little finger.',
        'Move it back out.',
      ],
    },
    es: {
      title: 'Cruzar el pulgar por la palma',
      steps: [
        'Abra la mano con el pulgar hacia el lado.',
        'Doble el pulgar hacia la base del meñique.',
        'Vuelva a abrirlo.',
      ],
    },
  },
  {
    id: 'thumb-touches',
    dose: { sets: 2, reps: 5, timesPerWeek: 7 },
    en: {
      title: 'Thumb to fingertips',
      steps: [
        'Open your hand.',
        'Touch your thumb to your first fingertip to make a circle.',
        'Open your hand again.',
        'Do the same with each finger.',
      ],
    },
    es: {
      title: 'Tocar los dedos con el pulgar',
      steps: [
        'Abra la mano.',
        'Toque la punta del índice con el pulgar para formar un círculo.',
        'Abra la mano otra vez.',
        'Haga lo mismo con cada dedo.',
      ],
    },
  },
  {
    id: 'ball-squeeze',
    dose: { sets: 2, reps: 10, timesPerWeek: 4 },
    en: {
      title: 'Ball squeeze',
      steps: [
        'Hold a soft ball in your palm.',
        'Squeeze it while you count to three.',
        'Relax your hand.',
      ],
    },
    es: {
      title: 'Apretar una pelota',
      steps: [
        'Sostenga una pelota blanda en la palma.',
        'Apriétela mientras cuenta hasta tres.',
        'Relaje la mano.',
      ],
    },
  },
]);
