// The complete list of push texts. None takes a parameter, so none can carry health data.
// `group` is the switch under Menu → Notifications that mutes the kind.
export const PUSH_KINDS = {
  message: { group: 'messages', en: 'You have a new message', es: 'Tiene un mensaje nuevo' },
  plan: { group: 'plans', en: 'Your plan was updated', es: 'Se actualizó su plan' },
  planReplaced: {
    group: 'plans',
    en: 'A colleague changed one of your plans',
    es: 'Un colega cambió uno de sus planes',
  },
  visitBooked: { group: 'visits', en: 'A visit was booked', es: 'Se reservó una cita' },
  visitMoved: { group: 'visits', en: 'A visit was moved', es: 'Se cambió una cita' },
  visitCancelled: { group: 'visits', en: 'A visit was canceled', es: 'Se canceló una cita' },
  visitTomorrow: {
    group: 'visitReminders',
    en: 'You have a visit tomorrow',
    es: 'Tiene una cita mañana',
  },
  visitSoon: {
    group: 'visitReminders',
    en: 'You have a visit within the hour',
    es: 'Tiene una cita en menos de una hora',
  },
  visitWaiting: {
    group: 'waiting',
    en: 'Someone is waiting for you in a visit',
    es: 'Alguien le espera en una cita',
  },
  alert: { group: 'alerts', en: 'You have a new alert', es: 'Tiene una alerta nueva' },
  ticketReply: { group: 'support', en: 'Support replied to you', es: 'Soporte le respondió' },
  careTeam: { group: 'careTeam', en: 'Your care team changed', es: 'Cambió su equipo de atención' },
  exerciseReminder: {
    group: 'exerciseReminder',
    en: 'This is your daily reminder',
    es: 'Este es su recordatorio diario',
  },
};
