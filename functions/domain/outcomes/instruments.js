// Scores only: the wording of most of these questionnaires is licensed.
import { DISCIPLINES } from '../people.js';

const DEFAULTS = {
  unit: null,
  min: 0,
  isInteger: true,
  meaningfulChange: null,
  isSelfReportable: false,
};

const defineInstrument = (id, en, es, properties) => ({
  ...DEFAULTS,
  id,
  name: { en, es },
  ...properties,
});

export const INSTRUMENTS = [
  defineInstrument('nprs', 'Pain rating (NPRS)', 'Nivel de dolor (NPRS)', {
    disciplines: DISCIPLINES,
    max: 10,
    betterDirection: 'lower',
    meaningfulChange: 2,
    isSelfReportable: true,
  }),
  defineInstrument('psfs', 'Chosen activities (PSFS)', 'Actividades elegidas (PSFS)', {
    disciplines: DISCIPLINES,
    max: 10,
    isInteger: false,
    betterDirection: 'higher',
    meaningfulChange: 2,
    isSelfReportable: true,
  }),
  defineInstrument('lefs', 'Leg function (LEFS)', 'Función de la pierna (LEFS)', {
    disciplines: ['PT'],
    max: 80,
    betterDirection: 'higher',
    meaningfulChange: 9,
  }),
  defineInstrument('odi', 'Back disability (ODI)', 'Discapacidad lumbar (ODI)', {
    disciplines: ['PT'],
    max: 100,
    isInteger: false,
    betterDirection: 'lower',
    meaningfulChange: 12,
  }),
  defineInstrument('ndi', 'Neck disability (NDI)', 'Discapacidad cervical (NDI)', {
    disciplines: ['PT'],
    max: 100,
    isInteger: false,
    betterDirection: 'lower',
    meaningfulChange: 14,
  }),
  defineInstrument('quickDash', 'Arm and hand (QuickDASH)', 'Brazo y mano (QuickDASH)', {
    disciplines: ['PT', 'OT'],
    max: 100,
    isInteger: false,
    betterDirection: 'lower',
    meaningfulChange: 15.91,
  }),
  defineInstrument('koosJr', 'Knee health (KOOS JR)', 'Salud de la rodilla (KOOS JR)', {
    disciplines: ['PT'],
    max: 100,
    isInteger: false,
    betterDirection: 'higher',
    meaningfulChange: 14,
  }),
  defineInstrument('timedUpAndGo', 'Timed Up and Go', 'Levantarse y caminar (TUG)', {
    disciplines: ['PT'],
    unit: { en: 'seconds', es: 'segundos' },
    max: null,
    isInteger: false,
    betterDirection: 'lower',
  }),
  defineInstrument('chairStand', '30-second chair stand', 'Levantarse de la silla en 30 segundos', {
    disciplines: ['PT'],
    unit: { en: 'stands', es: 'veces' },
    max: null,
    betterDirection: 'higher',
  }),
  defineInstrument('berg', 'Berg Balance', 'Equilibrio de Berg', {
    disciplines: ['PT'],
    max: 56,
    betterDirection: 'higher',
  }),
  defineInstrument('copmPerformance', 'COPM performance', 'Desempeño (COPM)', {
    disciplines: ['OT'],
    min: 1,
    max: 10,
    isInteger: false,
    betterDirection: 'higher',
    meaningfulChange: 2,
  }),
  defineInstrument('copmSatisfaction', 'COPM satisfaction', 'Satisfacción (COPM)', {
    disciplines: ['OT'],
    min: 1,
    max: 10,
    isInteger: false,
    betterDirection: 'higher',
    meaningfulChange: 2,
  }),
  defineInstrument('barthel', 'Daily living (Barthel)', 'Vida diaria (Barthel)', {
    disciplines: ['OT'],
    max: 100,
    betterDirection: 'higher',
    meaningfulChange: 9.25,
  }),
  defineInstrument('vhi10', 'Voice (VHI-10)', 'Voz (VHI-10)', {
    disciplines: ['SLP'],
    max: 40,
    betterDirection: 'lower',
    meaningfulChange: 6,
  }),
  defineInstrument('eat10', 'Swallowing (EAT-10)', 'Deglución (EAT-10)', {
    disciplines: ['SLP'],
    max: 40,
    betterDirection: 'lower',
  }),
  defineInstrument('cpib', 'Communication (CPIB short form)', 'Comunicación (CPIB abreviado)', {
    disciplines: ['SLP'],
    max: 30,
    betterDirection: 'higher',
  }),
  defineInstrument('fois', 'Oral intake (FOIS)', 'Ingesta oral (FOIS)', {
    disciplines: ['SLP'],
    min: 1,
    max: 7,
    betterDirection: 'higher',
  }),
];

export const findInstrument = instrumentId =>
  INSTRUMENTS.find(instrument => instrument.id === instrumentId);
