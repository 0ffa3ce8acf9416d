import { object } from 'yup';
import { getLatestCheckIn } from '../assessments/latestCheckIn.js';
import { getUnreadCount } from '../messages/unread.js';
import { getRecentLogs } from '../monitoring/recentLogs.js';
import { getActivePlans } from '../plans/activePlans.js';
import { getNextVisit } from '../visits/nextVisit.js';

export const getHome = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'read', recordType: 'chart' },
  schema: object(),
  run: async context => {
    const { patient } = context;
    const [plans, recentLogs, nextVisit, latestCheckIn, unreadCount] = await Promise.all([
      getActivePlans(context, patient.id),
      getRecentLogs(context, patient),
      getNextVisit(context, patient),
      getLatestCheckIn(context, patient.id),
      getUnreadCount(context, patient.id),
    ]);
    return { timezone: patient.timezone, plans, recentLogs, nextVisit, latestCheckIn, unreadCount };
  },
};
