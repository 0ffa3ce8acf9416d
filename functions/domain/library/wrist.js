import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'OT',
  area: 'wrist',
  stopWhen: {
    en: 'Stop if you feel sharp pain in your wrist or elbow, or tingling or numbness in your fingers.',
    es: 'Pare si siente un dolor agudo en la muñeca o el codo, u hormigueo o entumecimiento en los dedos.',
  },
};

export const WRIST_EXERCISES = defineExercises(GROUP, [
  {
    id: 'wrist-bends',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Wrist up and down',
      steps: [
        'Rest your forearm on a table, palm down, with your hand past the edge.',
        'Lower your hand slowly.',
        'Lift it as high as is comfortable.',
        'Keep your forearm on the table.',
      ],
    },
    es: {
      title: 'Subir y bajar la muñeca',
      steps: [
        'Apoye el antebrazo en una mesa, con la palma hacia abajo y la mano fuera del borde.',
        'Baje la mano despacio.',
        'Súbala hasta donde le resulte cómodo.',
        'Mantenga el antebrazo en la mesa.',
      ],
    },
  },
  {
    id: 'wrist-side-bends',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Wrist side to side',
      steps: [
        'Hold your hand flat with your fingers together.',
        'Tilt your hand toward your thumb.',
        'Tilt it toward your little finger.',
        'Keep your forearm still.',
      ],
    },
    es: {
      title: 'Mover la muñeca de lado a lado',
      steps: [
        'Ponga la mano plana con los dedos juntos.',
        'Incline la mano hacia el pulgar.',
        'Inclínela hacia el meñique.',
        'No mueva el antebrazo.',
      ],
    },
  },
  {
    id: 'elbow-curls',
    dose: { sets: 2, reps: 10, timesPerWeek: 3 },
    en: {
      title: 'Elbow curls',
      steps: [
        'Sit tall and hold a light weight or a can at your side.',
        'Bend your elbow to bring it toward your shoulder.',
        'Keep your wrist straight.',
        'Lower it slowly.',
      ],
    },
    es: {
      title: 'Doblar el codo con peso',
      steps: [
        'Siéntese y sostenga una pesa ligera o una lata a su costado.',
        'Doble el codo para acercarla al hombro.',
        'Mantenga la muñeca recta.',
        'Bájela despacio.',
      ],
    },
  },
]);
