import shared from '../../../../functions/domain/locale/en';
import accounts from './accounts.json';
import admin from './admin.json';
import assessments from './assessments.json';
import calls from './calls.json';
import common from './common.json';
import home from './home.json';
import lock from './lock.json';
import messages from './messages.json';
import monitoring from './monitoring.json';
import notes from './notes.json';
import plans from './plans.json';
import records from './records.json';
import visits from './visits.json';

export default [
  shared,
  accounts,
  admin,
  assessments,
  calls,
  common,
  home,
  lock,
  messages,
  monitoring,
  notes,
  plans,
  records,
  visits,
];
