import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'SLP',
  area: 'mouth',
  stopWhen: {
    en: 'Stop if your jaw or face hurts, or if you cough or choke.',
    es: 'Pare si le duele la mandíbula o la cara, o si tose o se atraganta.',
  },
};

export const MOUTH_EXERCISES = defineExercises(GROUP, [
  {
    id: 'smile-and-pucker',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Smile and pucker',
      steps: [
        'Sit in front of a mirror.',
        'Smile as wide as you can.',
        'Push your lips forward, as if for a kiss.',
        'Say each pair of words with those two shapes.',
      ],
      words: ['tea, two', 'see, Sue', 'me, moo', 'knee, new'],
    },
    es: {
      title: 'Sonrisa y beso',
      steps: [
        'Siéntese frente a un espejo.',
        'Sonría lo más que pueda.',
        'Saque los labios, como para dar un beso.',
        'Diga cada par de palabras con esas dos formas.',
      ],
      words: ['sí, su', 'ti, tú', 'misa, musa', 'mida, muda'],
    },
  },
  {
    id: 'tongue-out',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Tongue out and in',
      steps: [
        'Sit in front of a mirror and open your mouth.',
        'Stick your tongue straight out.',
        'Hold while you count to three.',
        'Pull it back in.',
      ],
    },
    es: {
      title: 'Sacar y meter la lengua',
      steps: [
        'Siéntese frente a un espejo y abra la boca.',
        'Saque la lengua hacia el frente.',
        'Mantenga mientras cuenta hasta tres.',
        'Vuelva a meterla.',
      ],
    },
  },
  {
    id: 'tongue-side-to-side',
    dose: { sets: 2, reps: 10, timesPerWeek: 7 },
    en: {
      title: 'Tongue side to side',
      steps: [
        'Open your mouth a little.',
        'Touch one corner of your mouth with your tongue.',
        'Move it to the other corner.',
        'Keep your jaw still.',
      ],
    },
    es: {
      title: 'Lengua de lado a lado',
      steps: [
        'Abra un poco la boca.',
        'Toque una esquina de la boca con la lengua.',
        'Llévela a la otra esquina.',
        'No mueva la mandíbula.',
      ],
    },
  },
  {
    id: 'cheek-puffs',
    dose: { sets: 5, holdSec: 5, timesPerWeek: 7 },
    en: {
      title: 'Cheek puffs',
      steps: [
        'Close your lips tightly.',
        'Fill your cheeks with air.',
        'Keep the air in and breathe through your nose.',
        'Let the air out slowly.',
      ],
    },
    es: {
      title: 'Inflar las mejillas',
      steps: [
        'Cierre bien los labios.',
        'Llene las mejillas de aire.',
        'Mantenga el aire y respire por la nariz.',
        'Suelte el aire despacio.',
      ],
    },
  },
]);
