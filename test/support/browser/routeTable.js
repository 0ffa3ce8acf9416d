const PATIENT_QUERY = 'patientId=sample-ruth';
const TASK_QUERY = 'discipline=PT&exerciseId=heel-slides';

const SHARED_ROUTES = [
  ['Schedule', 'schedule', 'server'],
  ['Messages', 'messages', 'server'],
  ['Menu', 'menu', 'device'],
  ['EditDetails', 'edit-details', 'device'],
  ['ChangeEmail', 'change-email', 'device'],
  ['ChangePassword', 'change-password', 'device'],
  ['DeleteAccount', 'delete-account', 'device'],
  ['Notifications', 'notifications', 'server'],
  ['Support', 'support', 'server'],
  ['Booking', 'booking', 'server'],
  ['Thread', `thread?${PATIENT_QUERY}&therapistId=sample-pt`, 'server'],
  ['CheckInResult', 'check-in-result?checkInId=:checkInId', 'server'],
  ['SessionNote', 'session-note?appointmentId=:completedVisitId', 'server'],
  ['LiveSession', 'live-session?appointmentId=:nextVisitId', 'both'],
];

/**
 * Every signed-in route, by role. Columns: route name, sample path, source of its content.
 * A `:name` in a path stands for a generated id. A `device` route renders without the server.
 * A route with `both` shows its local part at once, in place of skeletons.
 */
export const ROUTE_TABLE = {
  patient: [
    ['Home', 'home', 'device'],
    ['Exercises', 'exercises', 'device'],
    ['Exercise', `exercise?${TASK_QUERY}`, 'device'],
    ['LogExercise', `log-exercise?${TASK_QUERY}`, 'device'],
    ['Workout', 'workout', 'device'],
    ['LogHistory', 'log-history', 'server'],
    ['Progress', 'progress', 'server'],
    ['CheckIn', 'check-in', 'server'],
    ['CheckInQuestions', 'check-in-questions', 'device'],
    ['RecordOutcome', 'record-outcome', 'server'],
    ['ConditionInfo', 'condition-info', 'server'],
    ['VisitNotes', 'visit-notes', 'server'],
    ['Profile', 'profile', 'server'],
    ['Consents', 'consents', 'server'],
    ['AccessLog', 'access-log', 'server'],
    ['MyRecord', 'my-record', 'device'],
    ...SHARED_ROUTES,
  ],
  therapist: [
    ['Caseload', 'caseload', 'server'],
    ['PatientDetail', 'patients/sample-ruth', 'server'],
    ['Library', 'library', 'server'],
    ['LibraryExercise', 'library-exercise?exerciseId=heel-slides', 'device'],
    ['PlanEditor', `plan-editor?${PATIENT_QUERY}`, 'server'],
    ['PlanHistory', `plan-history?${PATIENT_QUERY}`, 'server'],
    ['RecordOutcome', `record-outcome?${PATIENT_QUERY}`, 'server'],
    ['Diagnoses', `diagnoses?${PATIENT_QUERY}`, 'server'],
    ['UnsignedNotes', 'unsigned-notes', 'server'],
    ['ChooseRecipient', 'choose-recipient', 'server'],
    ['Availability', 'availability', 'server'],
    ['Profile', 'profile', 'device'],
    ...SHARED_ROUTES,
  ],
};
