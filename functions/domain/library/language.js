import { defineExercises } from './defineExercises.js';

const GROUP = {
  discipline: 'SLP',
  area: 'language',
  stopWhen: {
    en: 'Take a break if you feel tired or upset. Call 911 if your speech suddenly gets worse.',
    es: 'Descanse si siente cansancio o frustración. Llame al 911 si su habla empeora de repente.',
  },
};

export const LANGUAGE_EXERCISES = defineExercises(GROUP, [
  {
    id: 'naming-objects',
    dose: { sets: 2, reps: 6, timesPerWeek: 7 },
    en: {
      title: 'Naming everyday things',
      steps: [
        'Read a word, or have someone read it to you.',
        'Find that thing at home, or picture it.',
        'Say its name out loud.',
        'Say what you use it for.',
      ],
      words: ['cup', 'key', 'phone', 'towel', 'spoon', 'glasses'],
    },
    es: {
      title: 'Nombrar cosas de todos los días',
      steps: [
        'Lea una palabra o pida que se la lean.',
        'Busque esa cosa en casa o imagínela.',
        'Diga su nombre en voz alta.',
        'Diga para qué sirve.',
      ],
      words: ['taza', 'cama', 'peine', 'silla', 'plato', 'zapato'],
    },
  },
  {
    id: 'naming-categories',
    dose: { sets: 1, reps: 5, timesPerWeek: 7 },
    en: {
      title: 'Naming things in a group',
      steps: [
        'Choose a group from the list.',
        'Name five things that belong in it.',
        'If a word does not come, describe it or point.',
        'Go on to the next group.',
      ],
      words: ['fruit', 'animals', 'clothes', 'tools', 'breakfast foods'],
    },
    es: {
      title: 'Nombrar cosas de un grupo',
      steps: [
        'Elija un grupo de la lista.',
        'Nombre cinco cosas de ese grupo.',
        'Si no le sale una palabra, descríbala o señale.',
        'Pase al siguiente grupo.',
      ],
      words: ['frutas', 'familia', 'colores', 'cosas del mercado', 'comidas de fiesta'],
    },
  },
  {
    id: 'finishing-phrases',
    dose: { sets: 2, reps: 6, timesPerWeek: 7 },
    en: {
      title: 'Finish the phrase',
      steps: [
        'Read the start of a phrase, or listen to it.',
        'Say the word that comes next.',
        'Now say the whole phrase.',
      ],
      words: ['day and…', 'salt and…', 'a cup of…', 'open the…', 'up and…', 'bread and…'],
    },
    es: {
      title: 'Completar la frase',
      steps: [
        'Lea o escuche el principio de una frase.',
        'Diga la palabra que sigue.',
        'Ahora diga la frase completa.',
      ],
      words: ['día y…', 'arroz con…', 'buenos…', 'perros y…', 'muchas…', 'sano y…'],
    },
  },
  {
    id: 'everyday-phrases',
    dose: { sets: 2, reps: 6, timesPerWeek: 7 },
    en: {
      title: 'Everyday phrases',
      steps: [
        'Read a phrase, or listen to it.',
        'Tap your hand once for each beat.',
        'Say the phrase as you tap.',
        'Say it again without looking.',
      ],
      words: [
        'Thank you',
        'I need help',
        'Good morning',
        'I am thirsty',
        'Give me a minute',
        'I love you',
      ],
    },
    es: {
      title: 'Frases de todos los días',
      steps: [
        'Lea o escuche una frase.',
        'Dé un golpecito con la mano por cada sílaba.',
        'Diga la frase mientras marca el ritmo.',
        'Repítala sin mirar.',
      ],
      words: [
        'Por favor',
        'Me duele aquí',
        'Te quiero',
        'Quiero agua',
        'Más despacio',
        'Hasta mañana',
      ],
    },
  },
]);
