import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'SLP',
  area: 'voice',
  stopWhen: {
    en: 'Stop if your throat hurts, your voice gets more hoarse or you feel lightheaded.',
    es: 'Pare si le duele la garganta, si aumenta la ronquera o si se marea.',
  },
};

export const VOICE_EXERCISES = defineExercises(GROUP, [
  {
    id: 'long-vowel',
    dose: { sets: 5, holdSec: 8, timesPerWeek: 7 },
    en: {
      title: 'Long, steady vowel',
      steps: [
        'Sit tall and take an easy breath.',
        'Open your mouth and say ah in a clear voice.',
        'Keep the sound steady, without pushing.',
        'Rest and breathe.',
      ],
      words: ['ah', 'ee', 'oh'],
    },
    es: {
      title: 'Vocal larga y pareja',
      steps: [
        'Siéntese con la espalda recta y tome aire con calma.',
        'Abra la boca y diga la vocal a con voz clara.',
        'Mantenga el sonido parejo, sin forzar.',
        'Descanse y respire.',
      ],
      words: ['a', 'e', 'i', 'o', 'u'],
    },
  },
  {
    id: 'pitch-glides',
    dose: { sets: 2, reps: 5, timesPerWeek: 7 },
    en: {
      title: 'Pitch glides',
      steps: [
        'Take an easy breath.',
        'Start a word on a low note.',
        'Slide your voice smoothly up to a high note.',
        'Slide back down.',
      ],
      words: ['whoop', 'knoll', 'boom'],
    },
    es: {
      title: 'Subir y bajar el tono',
      steps: [
        'Tome aire con calma.',
        'Empiece una palabra en un tono grave.',
        'Suba la voz poco a poco hasta un tono agudo.',
        'Vuelva a bajar.',
      ],
      words: ['uy', 'luna', 'nube'],
    },
  },
  {
    id: 'humming',
    dose: { sets: 2, reps: 5, timesPerWeek: 7 },
    en: {
      title: 'Humming into words',
      steps: [
        'Close your lips gently and relax your jaw.',
        'Hum until you feel a buzz in your lips.',
        'Let the hum flow into each word.',
      ],
      words: ['moon', 'mom', 'many', 'morning', 'marmalade'],
    },
    es: {
      title: 'Del zumbido a la palabra',
      steps: [
        'Cierre los labios con suavidad y relaje la mandíbula.',
        'Haga el sonido de la eme hasta que vibren los labios.',
        'Una ese sonido con cada palabra.',
      ],
      words: ['mamá', 'mano', 'mono', 'miel', 'manzana'],
    },
  },
  {
    id: 'straw-voice',
    dose: { sets: 5, holdSec: 8, timesPerWeek: 14 },
    en: {
      title: 'Voice through a straw',
      steps: [
        'Put a straw in a glass with a little water.',
        'Close your lips around the straw.',
        'Make a soft sound through it, so the water bubbles.',
        'Keep the bubbles steady. Do not drink the water.',
      ],
    },
    es: {
      title: 'Voz con un popote',
      steps: [
        'Ponga un popote, o pajilla, en un vaso con un poco de agua.',
        'Cierre los labios alrededor del popote.',
        'Haga un sonido suave para que el agua burbujee.',
        'Mantenga las burbujas parejas. No beba el agua.',
      ],
    },
  },
]);
