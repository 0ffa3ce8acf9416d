import { object, string } from 'yup';
import { createMessage, createTextField } from '../fields.js';
import { LIMITS } from '../limits.js';

export const TICKET_CATEGORIES = ['question', 'bug', 'feedback'];

// firestore.rules repeats these checks, because the app writes a ticket directly.
export const ticketSchema = object({
  category: string().oneOf(TICKET_CATEGORIES).required(),
  text: createTextField(LIMITS.ticketMaxLength).test(
    'minLength',
    createMessage('tooShort', { min: LIMITS.ticketMinLength }),
    // Counts code points; yup's `min` would count an emoji twice.
    (text = '') => [...text].length >= LIMITS.ticketMinLength,
  ),
});
