import sharp from 'sharp';
import { renderDrawingSvg } from '../../functions/domain/drawing/index.js';
import { addDays, getDateInZone, toZonedMoment } from '../../functions/domain/time.js';
import { fileTicket, markRead, sendMessage } from '../clinic/messages.js';
import { THREADS, TICKETS } from './messageTexts.js';

const TIME_ZONE = 'America/New_York';

const getInstant = (now, daysAgo, time) => {
  const date = addDays(getDateInZone(now, TIME_ZONE), -daysAgo);
  return toZonedMoment(`${date} ${time}`, TIME_ZONE).valueOf();
};

const renderDrawingBase64 = async drawingId => {
  const svg = renderDrawingSvg(drawingId, { progress: 1, language: 'en' });
  return (await sharp(Buffer.from(svg)).resize(1200).png().toBuffer()).toString('base64');
};

const seedThread = async (clinic, { patients, therapists, now }, thread) => {
  const patient = patients[thread.patientKey];
  const therapist = therapists[thread.therapistKey];
  const readCount = thread.messages.length - thread.unreadCount;
  for (const [index, [daysAgo, time, role, text, drawingId]] of thread.messages.entries()) {
    const [sender, recipient] = role === 'patient' ? [patient, therapist] : [therapist, patient];
    const imageBase64 = drawingId && (await renderDrawingBase64(drawingId));
    clinic.setNow(getInstant(now, daysAgo, time));
    const message = await sendMessage(clinic, sender, recipient, { text, imageBase64 });
    if (index < readCount) await markRead(clinic, recipient, message);
  }
};

export const seedMessages = async (clinic, sample) => {
  for (const thread of THREADS) await seedThread(clinic, sample, thread);
  const users = { ...sample.patients, ...sample.therapists };
  for (const { userKey, daysAgo, ...ticket } of TICKETS) {
    clinic.setNow(getInstant(sample.now, daysAgo, '10:20'));
    await fileTicket(clinic, users[userKey], ticket);
  }
};
