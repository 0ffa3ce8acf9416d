import { toZonedMoment } from '../time.js';
import { JOIN_LEAD_MINUTES } from './joinWindow.js';

// Calendars are often shared, so the texts name no person, discipline or condition. They contain
// no character that RFC 5545 escapes, and fit its 75-octet line.
const EVENT_TEXTS = {
  en: { summary: 'Mendstep appointment', description: 'Open the Mendstep app to join.' },
  es: { summary: 'Cita de Mendstep', description: 'Abra la aplicación Mendstep para entrar.' },
};

const formatUtc = instant => toZonedMoment(instant, 'UTC').format('YYYYMMDD[T]HHmmss[Z]');

/** An iCalendar file for `visit`. UID and SEQUENCE let a moved visit replace its earlier entry. */
export const serializeVisitEvent = (visit, { language, now }) => {
  const { summary, description } = EVENT_TEXTS[language];
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Mendstep//Mendstep//EN',
    'BEGIN:VEVENT',
    `UID:${visit.id}@mendstep`,
    `SEQUENCE:${visit.rescheduleCount}`,
    `DTSTAMP:${formatUtc(now)}`,
    `DTSTART:${formatUtc(visit.startAt)}`,
    `DTEND:${formatUtc(visit.endAt)}`,
    `SUMMARY:${summary}`,
    `DESCRIPTION:${description}`,
    'CLASS:PRIVATE',
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${summary}`,
    `TRIGGER:-PT${JOIN_LEAD_MINUTES}M`,
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map(line => `${line}\r\n`).join('');
};
