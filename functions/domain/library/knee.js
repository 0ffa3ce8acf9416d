import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'PT',
  area: 'knee',
  stopWhen: {
    en: 'Stop if you feel sharp pain, or if your knee gives way or swells more. Call your doctor right away if your calf is painful, warm or swollen.',
    es: 'Pare si siente un dolor agudo, o si la rodilla le falla o se hincha más. Llame a su médico de inmediato si tiene dolor, calor o hinchazón en la pantorrilla.',
  },
};

export const KNEE_EXERCISES = defineExercises(GROUP, [
  {
    id: 'heel-slides',
    dose: { sets: 2, reps: 10, timesPerWeek: 14 },
    en: {
      title: 'Heel slides',
      steps: [
        'Lie on your back with your legs straight.',
        'Slowly slide your heel toward your bottom, bending your knee.',
        'Pause when you feel a gentle stretch.',
        'Slide your heel back until your leg is straight.',
      ],
    },
    es: {
      title: 'Deslizar el talón',
      steps: [
        'Acuéstese boca arriba con las piernas estiradas.',
        'Deslice despacio el talón hacia los glúteos, doblando la rodilla.',
        'Haga una pausa al sentir un estiramiento suave.',
        'Deslice el talón de regreso hasta estirar la pierna.',
      ],
    },
  },
  {
    id: 'quad-sets',
    dose: { sets: 2, reps: 10, timesPerWeek: 14 },
    en: {
      title: 'Thigh squeezes (quad sets)',
      steps: [
        'Lie on your back with a rolled towel under your ankle.',
        'Tighten the front of your thigh to press your knee down.',
        'Hold while you count to five. Keep breathing.',
        'Relax your leg.',
      ],
    },
    es: {
      title: 'Apretar el muslo',
      steps: [
        'Acuéstese boca arriba con una toalla enrollada bajo el tobillo.',
        'Apriete el frente del muslo para empujar la rodilla hacia abajo.',
        'Mantenga mientras cuenta hasta cinco. Siga respirando.',
        'Relaje la pierna.',
      ],
    },
  },
  {
    id: 'straight-leg-raise',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Straight leg raise',
      steps: [
        'Lie on your back. Bend your other knee and keep that foot flat.',
        'Tighten the thigh of your straight leg.',
        'Lift that leg as high as your bent knee.',
        'Lower it slowly, keeping it straight.',
      ],
    },
    es: {
      title: 'Elevar la pierna estirada',
      steps: [
        'Acuéstese boca arriba. Doble la otra rodilla y apoye ese pie.',
        'Apriete el muslo de la pierna estirada.',
        'Suba esa pierna a la altura de la rodilla doblada.',
        'Bájela despacio, sin doblarla.',
      ],
    },
  },
  {
    id: 'short-arc-quads',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Knee straightening over a roll',
      steps: [
        'Lie on your back with a large rolled towel under your knee.',
        'Lift your heel until your knee is straight.',
        'Keep the back of your knee on the roll.',
        'Lower your heel slowly.',
      ],
    },
    es: {
      title: 'Estirar la rodilla sobre un rollo',
      steps: [
        'Acuéstese boca arriba con una toalla grande enrollada bajo la rodilla.',
        'Levante el talón hasta estirar la rodilla.',
        'Mantenga la rodilla apoyada en el rollo.',
        'Baje el talón despacio.',
      ],
    },
  },
  {
    id: 'seated-knee-extension',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Seated knee straightening',
      steps: [
        'Sit tall in a firm chair.',
        'Lift your foot until your knee is as straight as it can be.',
        'Hold while you count to three.',
        'Lower your foot slowly.',
      ],
    },
    es: {
      title: 'Estirar la rodilla en una silla',
      steps: [
        'Siéntese con la espalda recta en una silla firme.',
        'Levante el pie hasta estirar la rodilla lo más que pueda.',
        'Mantenga mientras cuenta hasta tres.',
        'Baje el pie despacio.',
      ],
    },
  },
  {
    id: 'standing-knee-bend',
    dose: { sets: 2, reps: 10, timesPerWeek: 5 },
    en: {
      title: 'Standing knee bend',
      steps: [
        'Stand tall and hold on to a counter.',
        'Bend your knee to lift your heel behind you.',
        'Keep your knees side by side.',
        'Lower your foot slowly.',
      ],
    },
    es: {
      title: 'Doblar la rodilla de pie',
      steps: [
        'Póngase de pie y sujétese de un mostrador.',
        'Doble la rodilla para subir el talón hacia atrás.',
        'Mantenga una rodilla junto a la otra.',
        'Baje el pie despacio.',
      ],
    },
  },
  {
    id: 'mini-squats',
    dose: { sets: 2, reps: 10, timesPerWeek: 5 },
    en: {
      title: 'Mini squats',
      steps: [
        'Hold on to a counter with your feet as wide as your hips.',
        'Push your hips back and bend your knees a little.',
        'Keep your heels on the floor.',
        'Stand up tall again.',
      ],
    },
    es: {
      title: 'Sentadillas cortas',
      steps: [
        'Sujétese de un mostrador con los pies al ancho de las caderas.',
        'Lleve las caderas hacia atrás y doble un poco las rodillas.',
        'Mantenga los talones en el piso.',
        'Vuelva a enderezarse.',
      ],
    },
  },
  {
    id: 'step-ups',
    dose: { sets: 2, reps: 10, timesPerWeek: 3 },
    en: {
      title: 'Step-ups',
      steps: [
        'Face a low step and hold the rail.',
        'Put your whole foot on the step.',
        'Push through that foot and bring the other foot up.',
        'Step back down slowly, one foot at a time.',
      ],
    },
    es: {
      title: 'Subir un escalón',
      steps: [
        'Póngase frente a un escalón bajo y sujétese del pasamanos.',
        'Apoye todo el pie en el escalón.',
        'Empuje con ese pie y suba el otro.',
        'Baje despacio, un pie a la vez.',
      ],
    },
  },
]);
