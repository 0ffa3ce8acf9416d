import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'SLP',
  area: 'clarity',
  stopWhen: {
    en: 'Take a break if your speech gets tired or you run out of breath. Call 911 if your speech suddenly gets worse.',
    es: 'Descanse si se cansa al hablar o le falta el aire. Llame al 911 si su habla empeora de repente.',
  },
};

export const CLARITY_EXERCISES = defineExercises(GROUP, [
  {
    id: 'syllable-drills',
    dose: { sets: 3, reps: 5, timesPerWeek: 7 },
    en: {
      title: 'Clear syllables',
      steps: [
        'Take an easy breath.',
        'Say each line slowly and clearly.',
        'Keep an even beat.',
        'Go a little faster only if it stays clear.',
      ],
      words: ['puh, puh, puh', 'tuh, tuh, tuh', 'kuh, kuh, kuh', 'buttercup', 'patty-cake'],
    },
    es: {
      title: 'Sílabas claras',
      steps: [
        'Tome aire con calma.',
        'Diga cada línea despacio y con claridad.',
        'Mantenga un ritmo parejo.',
        'Vaya más rápido solo si se sigue entendiendo.',
      ],
      words: ['pa, pa, pa', 'ta, ta, ta', 'ca, ca, ca', 'petaca', 'paquete'],
    },
  },
  {
    id: 'word-pairs',
    dose: { sets: 2, reps: 6, timesPerWeek: 5 },
    en: {
      title: 'Words that sound alike',
      steps: [
        'Look at a pair of words.',
        'Say each one slowly, with big mouth movements.',
        'Make the first sounds clearly different.',
      ],
      words: ['pea, bee', 'tie, die', 'coat, goat', 'fan, van', 'sip, ship', 'light, right'],
    },
    es: {
      title: 'Palabras que suenan parecido',
      steps: [
        'Mire un par de palabras.',
        'Diga cada una despacio, moviendo bien la boca.',
        'Marque bien el sonido que cambia.',
      ],
      words: [
        'peso, beso',
        'tos, dos',
        'casa, gasa',
        'pero, perro',
        'mano, mono',
        'fuente, puente',
      ],
    },
  },
  {
    id: 'paced-speech',
    dose: { sets: 2, reps: 5, timesPerWeek: 7 },
    en: {
      title: 'One beat at a time',
      steps: [
        'Put your hand on a table.',
        'Say a long word, one syllable at a time.',
        'Tap once for each syllable.',
        'Say it again smoothly, at the same pace.',
      ],
      words: ['banana', 'tomorrow', 'hospital', 'appointment', 'television'],
    },
    es: {
      title: 'Una sílaba a la vez',
      steps: [
        'Ponga la mano sobre una mesa.',
        'Diga una palabra larga, sílaba por sílaba.',
        'Dé un golpecito por cada sílaba.',
        'Repítala de corrido, al mismo ritmo.',
      ],
      words: ['tomate', 'ventana', 'mariposa', 'medicina', 'refrigerador'],
    },
  },
]);
