export default {
  document: {
    page: 'Mendstep · Página {{pageNumber}} de {{pageCount}}',
    planVersion: '{{discipline}}, versión {{version}}',
    baseline: 'Valor inicial',
    program: {
      fileName: 'ejercicios',
      title: 'Sus ejercicios en casa',
      dates: 'Versión {{version}}, desde el {{from}}',
      datesWithEnd: 'Versión {{version}}, del {{from}} al {{to}}',
      precautions: 'Precauciones',
      safety:
        'Si el dolor llega a {{pain}} de 10, deténgase y comuníquese con su terapeuta. En una emergencia, llame al 911.',
      tickHint:
        'Marque una casilla cada vez que termine un ejercicio. Regístrelo también en Mendstep para que su terapeuta lo vea.',
      weekOf: 'Semana del ______________',
      therapistNote: 'De su terapeuta',
    },
    note: {
      fileName: 'nota',
      title: 'Nota de la cita de telesalud',
      call: 'Llamada',
      signature: 'Firma electrónica de {{name}}\n{{time}}',
    },
    report: {
      fileName: 'progreso',
      title: 'Informe de progreso',
      details: {
        period: 'Período',
        dob: 'Fecha de nacimiento',
        diagnoses: 'Diagnósticos actuales',
        careTeam: 'Equipo de atención actual',
      },
      created: 'Creado en Mendstep el {{time}}. No lleva la firma de un terapeuta.',
      figures: {
        adherence: 'Adherencia semanal',
        pain: 'Dolor promedio, 0–10',
        logs: 'Ejercicios registrados',
        visits: 'Citas completadas',
      },
      sections: {
        outcomes: 'Resultados frente al valor inicial',
        adherence: 'Adherencia al programa en casa',
        pain: 'Dolor con el ejercicio',
        visits: 'Citas',
        plans: 'Cambios en el plan',
      },
      columns: {
        measure: 'Medida',
        baseline: 'Valor inicial',
        latest: 'Último',
        change: 'Cambio',
        date: 'Fecha',
        therapist: 'Terapeuta',
        therapy: 'Terapia',
        status: 'Estado',
      },
      adherenceCaption_one:
        'Parte de los ejercicios indicados que el paciente registró, por semana. Una barra clara es una semana parcial.',
      adherenceCaption_other:
        'Porcentaje de los ejercicios indicados que el paciente registró. Cada barra es el promedio de hasta {{count}} semanas; una barra clara incluye una semana parcial.',
      painCaption:
        'Promedio del dolor que el paciente indicó en cada registro. La línea discontinua marca {{pain}} de 10.',
      noFollowUp: 'Sin puntaje posterior al inicial',
      meetsThreshold: 'Cambio relevante ({{amount}} o más)',
      underThreshold: 'Cambio pequeño (menos de {{amount}})',
      planEnded: 'Plan finalizado',
      nothingInPeriod: 'Nada en este período.',
      noDataConsent:
        'El paciente retiró su consentimiento de uso de datos y no puede registrar ejercicios, así que la adherencia reciente puede ser mayor que la indicada.',
    },
    record: {
      fileName: 'expediente',
      guardian: 'Padre, madre o tutor',
      license: 'Con licencia en {{state}}',
      pain: 'Dolor (0–10)',
      difficulty: 'Dificultad (1–5)',
      setsDone: 'Series hechas',
      checkInNote: 'Nota para el terapeuta',
      riskMethod:
        'Reglas fijas y un resumen de IA, para que los revise el terapeuta. No es un diagnóstico.',
      risk: {
        low: 'Riesgo bajo',
        medium: 'Riesgo medio',
        high: 'Riesgo alto',
      },
      photo: 'Foto',
      photoOmitted: 'Foto omitida por falta de espacio. Sigue en Mensajes.',
      consents: {
        telehealth: 'Consentimiento de telesalud, versión {{version}}',
        data: 'Consentimiento de uso de datos, versión {{version}}',
      },
    },
  },
};
