import * as accounts from './accounts/index.js';
import * as admin from './admin/index.js';
import * as assessments from './assessments/index.js';
import * as calls from './calls/index.js';
import * as home from './home/index.js';
import * as images from './images/index.js';
import * as messages from './messages/index.js';
import * as monitoring from './monitoring/index.js';
import * as notes from './notes/index.js';
import * as plans from './plans/index.js';
import * as records from './records/index.js';
import * as visits from './visits/index.js';

/** Each area exports `actions`, served by one callable, and optionally `sweeps`. */
export const AREAS = {
  accounts,
  admin,
  assessments,
  calls,
  home,
  images,
  messages,
  monitoring,
  notes,
  plans,
  records,
  visits,
};
