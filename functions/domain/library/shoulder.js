import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'PT',
  area: 'shoulder',
  stopWhen: {
    en: 'Stop if you feel sharp or catching pain in your shoulder, or tingling or numbness in your arm.',
    es: 'Pare si siente un dolor agudo o un pellizco en el hombro, u hormigueo o entumecimiento en el brazo.',
  },
};

export const SHOULDER_EXERCISES = defineExercises(GROUP, [
  {
    id: 'pendulum',
    dose: { sets: 2, reps: 15, timesPerWeek: 14 },
    en: {
      title: 'Pendulum swings',
      steps: [
        'Lean forward and rest your stronger hand on a table.',
        'Let your other arm hang loose.',
        'Rock your body gently so that the arm swings forward and back.',
      ],
    },
    es: {
      title: 'Péndulo',
      steps: [
        'Inclínese y apoye la mano más fuerte en una mesa.',
        'Deje que el otro brazo cuelgue relajado.',
        'Mueva el cuerpo con suavidad para que el brazo vaya adelante y atrás.',
      ],
    },
  },
  {
    id: 'table-slides',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Table slides',
      steps: [
        'Sit at a table with your hand on a small towel.',
        'Slide the towel forward and let your body follow.',
        'Pause when you feel a gentle stretch.',
        'Slide back and sit tall.',
      ],
    },
    es: {
      title: 'Deslizar el brazo en la mesa',
      steps: [
        'Siéntese a una mesa con la mano sobre una toalla pequeña.',
        'Deslice la toalla hacia adelante y acompañe con el cuerpo.',
        'Haga una pausa al sentir un estiramiento suave.',
        'Regrese y enderece la espalda.',
      ],
    },
  },
  {
    id: 'wall-walk',
    dose: { sets: 2, reps: 8, timesPerWeek: 7 },
    en: {
      title: 'Wall walk',
      steps: [
        'Face a wall and put your fingers on it at chest height.',
        'Walk your fingers up as high as is comfortable.',
        'Keep your shoulder down, away from your ear.',
        'Walk your fingers back down.',
      ],
    },
    es: {
      title: 'Subir los dedos por la pared',
      steps: [
        'Frente a una pared, apoye los dedos a la altura del pecho.',
        'Suba con los dedos hasta donde le resulte cómodo.',
        'Mantenga el hombro abajo, lejos de la oreja.',
        'Baje con los dedos poco a poco.',
      ],
    },
  },
  {
    id: 'band-rows',
    dose: { sets: 2, reps: 10, timesPerWeek: 3 },
    en: {
      title: 'Rows with a band',
      steps: [
        'Tie a band to something firm at waist height.',
        'Hold the ends with your arms out in front.',
        'Pull your elbows back and squeeze your shoulder blades together.',
        'Let your arms go forward slowly.',
      ],
    },
    es: {
      title: 'Remo con banda',
      steps: [
        'Amarre una banda a algo firme a la altura de la cintura.',
        'Sujete los extremos con los brazos al frente.',
        'Lleve los codos hacia atrás y junte los omóplatos.',
        'Regrese los brazos despacio.',
      ],
    },
  },
  {
    id: 'side-arm-raise',
    dose: { sets: 2, reps: 10, timesPerWeek: 3 },
    en: {
      title: 'Side arm raise',
      steps: [
        'Stand tall with your arms at your sides.',
        'Lift your arms out to the sides, with your thumbs up.',
        'Stop at shoulder height.',
        'Lower your arms slowly.',
      ],
    },
    es: {
      title: 'Elevar los brazos a los lados',
      steps: [
        'Póngase de pie con los brazos a los costados.',
        'Suba los brazos hacia los lados, con los pulgares hacia arriba.',
        'Pare a la altura de los hombros.',
        'Baje los brazos despacio.',
      ],
    },
  },
  {
    id: 'wall-push-ups',
    dose: { sets: 2, reps: 10, timesPerWeek: 3 },
    en: {
      title: 'Wall push-ups',
      steps: [
        'Put your hands on a wall at shoulder height.',
        'Bend your elbows to bring your chest toward the wall.',
        'Keep your body in a straight line.',
        'Push back until your arms are straight.',
      ],
    },
    es: {
      title: 'Flexiones en la pared',
      steps: [
        'Apoye las manos en la pared a la altura de los hombros.',
        'Doble los codos para acercar el pecho a la pared.',
        'Mantenga el cuerpo en línea recta.',
        'Empuje hasta estirar los brazos.',
      ],
    },
  },
]);
