import { isMinor } from './age.js';

/** Each consent event stores this number. Increment it with any change to a text below. */
export const CONSENT_VERSION = 1;

/** `field` is the user field that holds the instant of consent, or null once withdrawn. */
export const CONSENTS = {
  telehealth: {
    field: 'consentTelehealth',
    paragraphs: {
      en: [
        'I agree to get therapy by video or audio call in Mendstep.',
        'My therapist cannot examine me by touch. A call can drop or be unclear. My therapist may ask me to be seen in person.',
        'When I join a visit, Mendstep checks which state I am in, because therapists are licensed by state. Mendstep does not record calls.',
        'Mendstep is not for emergencies. In an emergency I will call 911.',
        'I can withdraw this consent at any time in the Menu. That cancels my upcoming visits.',
      ],
      es: [
        'Acepto recibir terapia por llamada de video o de audio en Mendstep.',
        'Mi terapeuta no puede examinarme con las manos. Una llamada puede cortarse o no ser clara. Mi terapeuta puede pedirme una consulta en persona.',
        'Cuando entro a una cita, Mendstep comprueba en qué estado estoy, porque los terapeutas tienen licencia por estado. Mendstep no graba las llamadas.',
        'Mendstep no es para emergencias. En una emergencia llamaré al 911.',
        'Puedo retirar este consentimiento en cualquier momento en el Menú. Eso cancela mis próximas citas.',
      ],
    },
  },
  data: {
    field: 'consentData',
    paragraphs: {
      en: [
        'I agree that my clinic may collect and use my health information, contact details, state and account identifiers for my care. They are linked to me.',
        'The therapists on my care team can see my record. Support staff can see my name, contact details, care team and support requests, but not my chart.',
        'My check-in choices and exercise numbers go to an AI model, without my name, birth date, contact details or anything I type. My therapist reviews the result. The AI never changes my plan.',
        'I can withdraw this consent at any time in the Menu. That stops new exercise logs, check-ins and alerts about missed exercises. The clinic keeps what is already in my record.',
      ],
      es: [
        'Acepto que mi clínica recopile y use mi información de salud, mis datos de contacto, el estado donde estoy y los identificadores de mi cuenta para mi atención. Quedan vinculados a mí.',
        'Los terapeutas de mi equipo pueden ver mi expediente. El personal de soporte puede ver mi nombre, mis datos de contacto, mi equipo y mis solicitudes de soporte, pero no mi historia clínica.',
        'Las opciones que elijo en los chequeos y las cifras de mis ejercicios se envían a un modelo de IA, sin mi nombre, fecha de nacimiento, datos de contacto ni nada que yo escriba. Mi terapeuta revisa el resultado. La IA nunca cambia mi plan.',
        'Puedo retirar este consentimiento en cualquier momento en el Menú. Eso detiene los nuevos registros de ejercicio, los chequeos y las alertas por ejercicios no hechos. La clínica conserva lo que ya está en mi expediente.',
      ],
    },
  },
};

export const CONSENT_KINDS = Object.keys(CONSENTS);

/** The consents of `patient` in force that a guardian newly named in `details` must accept. */
export const listConsentsToRenew = (patient, details, today) => {
  const hasNewGuardian =
    isMinor(details.dob, today) && details.guardianName !== patient.guardianName;
  return hasNewGuardian ? CONSENT_KINDS.filter(kind => patient[CONSENTS[kind].field]) : [];
};
