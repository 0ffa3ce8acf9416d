import { TAB_NAMES } from '../config/navigationRef';
import accounts from './routes/accounts';
import admin from './routes/admin';
import assessments from './routes/assessments';
import calls from './routes/calls';
import home from './routes/home';
import messages from './routes/messages';
import monitoring from './routes/monitoring';
import notes from './routes/notes';
import plans from './routes/plans';
import records from './routes/records';
import visits from './routes/visits';

const AREAS = [
  accounts,
  admin,
  assessments,
  calls,
  home,
  messages,
  monitoring,
  notes,
  plans,
  records,
  visits,
];

const mergeAreas = key => Object.assign({}, ...AREAS.map(area => area[key]));

/** Navigator options by route name. A tab may set `useBadgeCount`, a hook that returns a number. */
export const SCREEN_OPTIONS = mergeAreas('options');

/** The `[name, component]` pairs that `role` (patient, therapist or signedOut) may open. */
export const getScreens = role => {
  const screens = mergeAreas(role);
  const tabNames = TAB_NAMES[role].filter(name => name in screens);
  return {
    tabScreens: tabNames.map(name => [name, screens[name]]),
    stackScreens: Object.entries(screens).filter(([name]) => !tabNames.includes(name)),
  };
};
