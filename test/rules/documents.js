import { PARTIES, THREAD_PATH } from './fixture.js';

const BOTH = ['patient', 'therapist'];

const allowOnly = (uid, operations) => Object.fromEntries(operations.map(name => [name, [uid]]));

/** A valid document of each collection that clients can reach, and who may do what with it. */
export const CLIENT_DOCUMENTS = {
  settings: {
    path: 'settings/patient',
    data: { mutedGroups: ['messages'], reminderHour: 9 },
    allowed: allowOnly('patient', ['get', 'create', 'update']),
  },
  deviceTokens: {
    path: 'deviceTokens/patient_phone',
    data: { userId: 'patient', token: 'token', platform: 'ios' },
    allowed: allowOnly('patient', ['get', 'create', 'update', 'delete']),
  },
  tickets: {
    path: 'tickets/ticket',
    data: {
      userId: 'patient',
      category: 'bug',
      text: 'The video freezes.',
      status: 'open',
      reply: null,
      createdAt: Date.now(),
    },
    allowed: allowOnly('patient', ['get', 'create', 'delete']),
  },
  availability: {
    path: 'availability/therapist',
    data: { windows: [{ weekday: 1, start: '09:00', end: '12:00' }], blockedDates: [] },
    allowed: allowOnly('therapist', ['get', 'create', 'update']),
  },
  exercises: {
    path: 'exercises/exercise',
    data: {
      ownerTherapistId: 'therapist',
      title: 'Porch steps',
      instructions: 'Step up.',
      discipline: 'PT',
      area: 'knee',
      stopWhen: '',
      words: '',
      drawingId: null,
      imageId: null,
      sets: 2,
      reps: 10,
      holdSec: null,
      timesPerWeek: 3,
      isArchived: false,
      updatedAt: 1,
    },
    allowed: allowOnly('therapist', ['get', 'create', 'update']),
  },
  templates: {
    path: 'templates/template',
    data: {
      ownerTherapistId: 'therapist',
      title: 'Knee',
      discipline: 'PT',
      precautions: '',
      items: [],
      updatedAt: 1,
    },
    allowed: allowOnly('therapist', ['get', 'create', 'update', 'delete']),
  },
  appointments: {
    path: 'appointments/visit',
    data: { ...PARTIES, status: 'booked' },
    allowed: { get: BOTH },
  },
  signals: {
    path: 'rooms/room/signals/signal',
    data: {
      senderId: 'patient',
      sessionId: 'first',
      targetSessionId: 'second',
      type: 'offer',
      payload: 'sdp',
      sequence: 1,
      deleteAt: new Date(),
    },
    allowed: { get: BOTH, list: BOTH, ...allowOnly('patient', ['create', 'delete']) },
  },
  threads: {
    path: 'threads/second',
    data: { ...PARTIES, openUntil: { patient: Date.now() * 2, therapist: Date.now() * 2 } },
    allowed: { get: BOTH },
  },
  messages: {
    path: `${THREAD_PATH}/messages/message`,
    data: { senderId: 'patient', text: 'Hello' },
    allowed: { get: BOTH, list: BOTH },
  },
  inboxes: {
    path: 'inboxes/patient',
    data: { unreadCounts: { patient_therapist: 1 } },
    allowed: { get: ['patient'] },
  },
  outbox: {
    path: 'outbox/entry',
    data: { userId: 'patient', kind: 'message' },
    allowed: { get: ['patient'] },
  },
};
