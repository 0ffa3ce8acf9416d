import { getBookingOptions, getRescheduleOptions } from './bookingOptions.js';
import { bookVisit } from './bookVisit.js';
import { cancelVisit } from './cancelVisit.js';
import { exportVisitEvent } from './exportVisitEvent.js';
import { listVisits, listVisitsOnDates } from './listVisits.js';
import { rescheduleVisit } from './rescheduleVisit.js';
import { closeOverdueVisits, sendVisitReminders } from './sweeps.js';
import { listTherapists } from './therapists.js';

export const actions = {
  bookVisit,
  cancelVisit,
  exportVisitEvent,
  getBookingOptions,
  getRescheduleOptions,
  listTherapists,
  listVisits,
  listVisitsOnDates,
  rescheduleVisit,
};

export const sweeps = { closeOverdueVisits, sendVisitReminders };
