// The i18next resources that both the app and the exported documents use.
export default {
  "disciplines": {
    "PT": "Fisioterapia",
    "OT": "Terapia ocupacional",
    "SLP": "Terapia del habla"
  },
  "dose": {
    "sets_one": "{{count}} serie",
    "sets_other": "{{count}} series",
    "reps_one": "{{count}} repetición",
    "reps_other": "{{count}} repeticiones",
    "seconds_one": "{{count}} segundo",
    "seconds_other": "{{count}} segundos",
    "withHold": "{{amount}}, mantenga {{duration}}",
    "weekly_one": "Una vez por semana",
    "weekly_other": "{{count}} veces por semana",
    "threeTimesWeekly": "3 por semana",
    "daily": "Todos los días",
    "twiceDaily": "Dos veces al día",
    "sides": {
      "left": "Lado izquierdo",
      "right": "Lado derecho",
      "both": "Ambos lados",
      "none": "Sin lado"
    },
    "fields": {
      "sets": "Series",
      "reps": "Repeticiones",
      "holdSec": "Mantener (seg.)",
      "timesPerWeek": "Veces por semana",
      "side": "Lado"
    },
    "sideChoices": {
      "none": "Ninguno",
      "left": "Izquierdo",
      "right": "Derecho",
      "both": "Ambos"
    }
  },
  "instructions": {
    "steps": "Cómo hacerlo",
    "words": "Diga lo siguiente",
    "stopWhen": "Cuándo parar"
  },
  "planHistory": {
    "changes": {
      "created": "Plan nuevo",
      "added": "Se agregó {{title}}",
      "removed": "Se quitó {{title}}",
      "fromTo": "{{to}} (antes: {{from}})",
      "note": "Nota: {{note}}",
      "noteRemoved": "Se quitó la nota",
      "instructions": "Se actualizó el texto o la imagen",
      "order": "Cambió el orden de los ejercicios",
      "precautions": "Cambiaron las precauciones",
      "startDate": "Cambió la fecha de inicio",
      "endDate": "Cambió la fecha de fin",
      "none": "Ninguna"
    },
    "unchanged": "Se guardó sin cambios"
  },
  "note": {
    "sections": {
      "subjective": "Subjetivo",
      "objective": "Objetivo",
      "assessment": "Evaluación",
      "plan": "Plan"
    },
    "header": {
      "title": "Detalles de la visita",
      "patient": "Paciente",
      "patientValue": "{{name}}, nació el {{dob}}",
      "date": "Fecha",
      "time": "Inicio y fin",
      "minutes": "{{minutes}} min",
      "video": "Video",
      "audioOnly": "Solo audio",
      "noCall": "No hubo llamada",
      "location": "Ubicación del paciente",
      "licensure": "Confirmación de licencia",
      "confirmation": "{{region}}, confirmado por el terapeuta ({{time}})",
      "consent": "Consentimiento de telesalud",
      "consentSince": "Registrado desde el {{date}}",
      "noConsent": "No registrado",
      "diagnoses": "Diagnósticos",
      "outcomes": "Resultados",
      "outcome": "{{name}}: {{score}} el {{date}}",
      "outcomeWithBaseline": "{{name}}: {{score}} el {{date}} (inicial: {{baseline}})",
      "therapist": "Terapeuta",
      "signer": "{{name}}, {{discipline}}, con licencia en {{state}}",
      "noneRecorded": "Nada registrado"
    },
    "locked": "Firmada y bloqueada",
    "addendum": {
      "title": "Anexo {{number}}"
    }
  },
  "call": {
    "locationSource": {
      "device": "{{region}} (ubicación del teléfono)",
      "selfReported": "{{region}} (según el paciente)"
    }
  },
  "outcome": {
    "change": {
      "better": "{{amount}} mejor que al inicio",
      "worse": "{{amount}} peor que al inicio",
      "same": "Igual que al inicio",
      "meaningful": "Un cambio relevante",
      "small": "Un cambio pequeño"
    },
    "direction": {
      "higher": "Más alto es mejor",
      "lower": "Más bajo es mejor"
    }
  },
  "visits": {
    "status": {
      "booked": "Reservada",
      "in_progress": "En curso",
      "completed": "Completada",
      "cancelled": "Cancelada",
      "no_show": "No asistió"
    }
  }
};
