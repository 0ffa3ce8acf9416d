// Message columns: days ago, time, sender's role, text, optional drawing sent as a photo.
export const THREADS = [
  {
    patientKey: 'ruth',
    therapistKey: 'pt',
    unreadCount: 1,
    messages: [
      [
        9,
        '08:42',
        'patient',
        'My heel catches on the sheet during heel slides. Am I doing it wrong?',
      ],
      [
        9,
        '11:05',
        'therapist',
        'Not at all. Wear a sock, and slide only this far for now.',
        'heel-slides',
      ],
      [9, '15:30', 'patient', 'The sock did it. Thank you!'],
      [
        1,
        '09:14',
        'patient',
        'I walked to the mailbox without the cane today. A little stiff after.',
      ],
      [
        1,
        '12:20',
        'therapist',
        'That is a big step, Ruth! Keep the cane for stairs until we try them together.',
      ],
    ],
  },
  {
    patientKey: 'gloria',
    therapistKey: 'pt',
    unreadCount: 2,
    messages: [
      [1, '18:47', 'patient', 'My knee has been much more sore since I did the stairs.'],
      [1, '18:49', 'patient', 'Should I keep going with the exercises or rest it?'],
    ],
  },
  {
    patientKey: 'jose',
    therapistKey: 'pt',
    unreadCount: 0,
    messages: [
      [3, '07:55', 'patient', '¿Puedo hacer los ejercicios por la noche? Cambié de turno.'],
      [3, '10:10', 'therapist', 'Claro que sí, José. Camine cinco minutos antes para calentar.'],
    ],
  },
  {
    patientKey: 'frank',
    therapistKey: 'pt',
    unreadCount: 1,
    messages: [
      [
        2,
        '16:02',
        'therapist',
        'Hi Frank, I have not seen a log lately. Would a shorter plan help?',
      ],
    ],
  },
  {
    patientKey: 'margaret',
    therapistKey: 'pt',
    unreadCount: 1,
    messages: [
      [1, '14:31', 'patient', 'I reached the top shelf this morning. First time since the fall!'],
    ],
  },
  {
    patientKey: 'walter',
    therapistKey: 'slp',
    unreadCount: 0,
    messages: [
      [4, '13:15', 'therapist', 'Good work this week, Walter. Were the new words easy or hard?'],
      [4, '17:40', 'patient', 'Hard. But better'],
    ],
  },
];

export const TICKETS = [
  {
    id: 'sample-ticket-pt',
    userKey: 'pt',
    daysAgo: 20,
    category: 'question',
    text: 'My New Jersey license came through. Can you add it to my profile?',
  },
  {
    id: 'sample-ticket-ruth-earlier',
    userKey: 'ruth',
    daysAgo: 12,
    category: 'question',
    text: 'Can I make the writing bigger? I do my exercises without my glasses.',
  },
  {
    id: 'sample-ticket-walter',
    userKey: 'walter',
    daysAgo: 3,
    category: 'feedback',
    text: 'Read aloud helps a lot. Slower voice please.',
  },
  {
    id: 'sample-ticket-jose',
    userKey: 'jose',
    daysAgo: 2,
    category: 'question',
    text: 'Voy a cambiar de teléfono. ¿Se pierden mis ejercicios?',
  },
  {
    id: 'sample-ticket-ruth',
    userKey: 'ruth',
    daysAgo: 1,
    category: 'bug',
    text: 'The picture froze twice in my last video visit, but I could still hear.',
  },
];
