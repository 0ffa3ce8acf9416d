import { CHARACTERS } from '../palette.js';
import { RESTING_FACE } from '../speech/face.js';

const WIDE_SMILE = { mouthWidth: 66, opening: 13, smile: 9, lipThickness: 3.4 };
const PUCKER = { mouthWidth: 10, opening: 8, smile: -2, roundness: 1, lipThickness: 8.5, teeth: 0 };
const OPEN_MOUTH = { mouthWidth: 44, opening: 30, smile: -4, roundness: 0.85 };
const SPEAKING = { mouthWidth: 40, opening: 17, smile: 1, roundness: 0.65 };

const FACE_ONLY = {
  kind: 'speech',
  camera: { origin: [200, 136.8], scale: 1.2 },
  basePose: RESTING_FACE,
};

const FACE_WITH_BUBBLE = {
  kind: 'speech',
  camera: { origin: [102, 164], scale: 1 },
  basePose: RESTING_FACE,
  keyPoses: [{ speechProgress: 0 }, { ...SPEAKING, speechProgress: 1 }],
};

/** Opens the mouth once for each row of the bubble. */
const speakRows = text => {
  const poseCount = text.en.length * 2 + 1;
  return {
    ...FACE_WITH_BUBBLE,
    bubble: { type: 'rows', text },
    keyPoses: Array.from({ length: poseCount }, (_, index) => ({
      ...(index % 2 === 1 ? SPEAKING : RESTING_FACE),
      speechProgress: index / (poseCount - 1),
    })),
    stillProgress: 1 / (poseCount - 1),
  };
};

export const SPEECH_DRAWINGS = {
  'smile-and-pucker': {
    ...FACE_ONLY,
    character: CHARACTERS.ruth,
    hasMouthCloseUp: true,
    keyPoses: [WIDE_SMILE, PUCKER],
    arrows: [
      { path: 'M80,-46 L106,-46', isTwoWay: true },
      { path: 'M-80,-46 L-106,-46', isTwoWay: true },
    ],
  },
  'tongue-out': {
    ...FACE_ONLY,
    character: CHARACTERS.walter,
    keyPoses: [
      { ...OPEN_MOUTH, tongueTip: [0, -1] },
      { ...OPEN_MOUTH, opening: 24, tongueTip: [0, -25] },
    ],
    arrows: [{ path: 'M84,-44 L84,-80', isTwoWay: true }],
  },
  'tongue-side-to-side': {
    ...FACE_ONLY,
    character: CHARACTERS.ken,
    basePose: { ...RESTING_FACE, ...OPEN_MOUTH, mouthWidth: 52, opening: 26 },
    keyPoses: [{ tongueTip: [-29, 4] }, { tongueTip: [0, -5] }, { tongueTip: [29, 4] }],
    arrows: [{ path: 'M72,-50 L102,-50' }, { path: 'M-72,-50 L-102,-50' }],
  },
  'cheek-puffs': {
    ...FACE_ONLY,
    character: CHARACTERS.sam,
    keyPoses: [{}, { cheekPuff: 1, mouthWidth: 22, smile: 0, lipThickness: 5, roundness: 0.8 }],
    arrows: [{ path: 'M86,-38 L112,-38' }, { path: 'M-86,-38 L-112,-38' }],
  },
  'long-vowel': {
    ...FACE_WITH_BUBBLE,
    character: CHARACTERS.joy,
    bubble: { type: 'waveform', waveform: 'steady', text: { en: 'aaah', es: 'aaaa' } },
    keyPoses: [
      { ...SPEAKING, speechProgress: 0 },
      { ...OPEN_MOUTH, speechProgress: 0.5 },
      { ...OPEN_MOUTH, speechProgress: 1 },
    ],
  },
  'pitch-glides': {
    ...FACE_WITH_BUBBLE,
    character: CHARACTERS.elena,
    bubble: { type: 'notes', text: { en: 'whoop', es: 'uuuy' } },
    keyPoses: [
      { ...PUCKER, speechProgress: 0 },
      { ...PUCKER, mouthWidth: 20, opening: 20, smile: -5, lipThickness: 6, speechProgress: 1 },
    ],
  },
  humming: {
    ...FACE_WITH_BUBBLE,
    character: CHARACTERS.walter,
    bubble: { type: 'waveform', waveform: 'swelling', text: { en: 'mmmoon', es: 'mmmiel' } },
    keyPoses: [
      { speechProgress: 0 },
      { mouthWidth: 36, smile: 2, speechProgress: 0.5 },
      { ...SPEAKING, mouthWidth: 28, speechProgress: 1 },
    ],
    stillProgress: 0.5,
  },
  'straw-voice': {
    ...FACE_ONLY,
    character: CHARACTERS.sam,
    hasStraw: true,
    camera: { ...FACE_ONLY.camera, origin: [155, 136.8] },
    keyPoses: [
      { ...PUCKER, speechProgress: 0 },
      { ...PUCKER, cheekPuff: 0.3, speechProgress: 1 },
    ],
    arrows: [{ path: 'M80,-22 L112,-19' }],
  },
  'naming-objects': {
    ...FACE_WITH_BUBBLE,
    character: CHARACTERS.ken,
    bubble: { type: 'picture', pictogram: 'cup', text: { en: 'cup', es: 'taza' } },
  },
  'naming-categories': {
    ...FACE_WITH_BUBBLE,
    character: CHARACTERS.ruth,
    bubble: { type: 'picture', pictogram: 'fruit', text: { en: 'fruit', es: 'frutas' } },
  },
  'finishing-phrases': {
    ...FACE_WITH_BUBBLE,
    character: CHARACTERS.walter,
    bubble: { type: 'picture', pictogram: 'sunAndMoon', text: { en: 'day and…', es: 'día y…' } },
  },
  'everyday-phrases': {
    ...FACE_WITH_BUBBLE,
    character: CHARACTERS.elena,
    bubble: { type: 'picture', pictogram: 'heart', text: { en: 'I love you', es: 'Te quiero' } },
  },
  'syllable-drills': {
    ...speakRows({ en: ['puh', 'tuh', 'kuh'], es: ['pa', 'ta', 'ca'] }),
    character: CHARACTERS.sam,
  },
  'word-pairs': {
    ...speakRows({ en: ['pea', 'bee'], es: ['peso', 'beso'] }),
    character: CHARACTERS.joy,
  },
  'paced-speech': {
    ...speakRows({ en: ['ba-', 'na-', 'na'], es: ['to-', 'ma-', 'te'] }),
    character: CHARACTERS.ken,
  },
};
