import { peopleSearchSchema, STAFF_ROLES } from '../../domain/admin/schema.js';
import { getLongestPrefix } from '../../domain/admin/search.js';
import { Refusal } from '../../domain/Refusal.js';
import { matchesSearch } from '../../domain/text.js';
import { queryPage } from '../core/paging.js';
import { isBookableTherapist } from '../visits/therapists.js';

const LAST_CODE_POINT = '\u{10ffff}';

/** The credential fields of `source`, with each license state listed once. */
export const pickCredentials = source => ({
  disciplines: source.disciplines,
  licenseState: source.licenseState,
  otherLicenseStates: [...new Set(source.otherLicenseStates)].filter(
    state => state !== source.licenseState,
  ),
  boardCertified: source.boardCertified,
});

/** Everything that support may see of a user. No action of this area returns a user record. */
export const toPersonView = user => ({
  id: user.id,
  name: user.name,
  email: user.email,
  role: user.role,
  status: user.status,
  credentials: user.role === 'therapist' ? pickCredentials(user) : null,
});

export const loadStaffMember = async (context, userId, roles = STAFF_ROLES) => {
  context.audit.recordId = userId;
  const user = await context.store.get('users', userId);
  if (!roles.includes(user?.role)) throw new Refusal('notFound');
  return user;
};

const buildEmailSearch = (users, roles, email) => ({
  query: users.where('email', '>=', email).where('email', '<', email + LAST_CODE_POINT),
  orderBy: 'email',
  isMatch: user => roles.includes(user.role),
});

// A query can test only one prefix, so `isMatch` tests the other words.
const buildNameSearch = (users, roles, name) => {
  const prefix = getLongestPrefix(name);
  const query = users.where('role', 'in', roles);
  return {
    query: prefix ? query.where('searchPrefixes', 'array-contains', prefix) : query,
    orderBy: 'searchName',
    isMatch: user => matchesSearch(user.name, name),
  };
};

/** A page of the users who match `search` and `isEligible`. Only the last page can be empty. */
export const searchUsers = async (context, { roles, search, cursor }, isEligible = () => true) => {
  const buildSearch = search.includes('@') ? buildEmailSearch : buildNameSearch;
  const users = context.db.collection('users');
  const { query, orderBy, isMatch } = buildSearch(users, roles, search.toLowerCase());
  let items;
  let nextCursor = cursor;
  do {
    const page = await queryPage(context, query, { orderBy, cursor: nextCursor });
    items = page.items.filter(user => isMatch(user) && isEligible(user));
    nextCursor = page.nextCursor;
  } while (items.length === 0 && nextCursor);
  return { items, nextCursor };
};

export const listPatientIds = users =>
  users.filter(user => user.role === 'patient').map(user => user.id);

export const findPeople = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'profile' },
  schema: peopleSearchSchema,
  run: async (context, { excludedIds, isActiveOnly, bookableDisciplines, ...input }) => {
    const isEligible = user => {
      if (excludedIds.includes(user.id)) return false;
      if (isActiveOnly && user.status !== 'active') return false;
      return bookableDisciplines?.some(discipline => isBookableTherapist(user, discipline)) ?? true;
    };
    const page = await searchUsers(context, input, isEligible);
    context.audit.patientIds = listPatientIds(page.items);
    return { ...page, items: page.items.map(toPersonView) };
  },
};
