import { readFileSync, readdirSync } from 'node:fs';
import { CLIENT_DOCUMENTS } from './documents.js';
import { PARTIES, createRulesFixture, isAllowed } from './fixture.js';

// Read from the server's source, so that a new collection is covered at once.
const listServerCollections = () => {
  const source = readdirSync('functions/src', { recursive: true })
    .filter(file => file.endsWith('.js'))
    .map(file => readFileSync(`functions/src/${file}`, 'utf8'))
    .join('\n');
  const writes = source.matchAll(/store\.(?:create|set|merge|update)\(\s*'(\w+)'/g);
  return [...new Set([...writes].map(([, collection]) => collection))];
};

const SERVER_DOCUMENTS = [...listServerCollections(), 'notes/note/addenda', 'unknownCollection']
  .filter(collection => !(collection in CLIENT_DOCUMENTS))
  .map(collection => ({
    path: `${collection}/patient`,
    data: { ...PARTIES, userId: 'patient' },
    allowed: {},
  }));

const OPERATIONS = {
  get: reference => reference.get(),
  list: reference => reference.parent.get(),
  create: (reference, data) => reference.set(data),
  update: (reference, data) => reference.update(data),
  delete: reference => reference.delete(),
};

describe.each([...Object.values(CLIENT_DOCUMENTS), ...SERVER_DOCUMENTS])(
  '$path',
  ({ path, data, allowed }) => {
    let fixture;
    beforeAll(async () => (fixture = await createRulesFixture()));
    afterAll(() => fixture.close());

    test.each(Object.keys(OPERATIONS))(
      '%s is allowed to exactly the expected identities',
      async operation => {
        const reference = fixture.db.doc(path);
        const existingData = { ...(await reference.get()).data(), ...data };
        const resetDocument = () =>
          operation === 'create' ? reference.delete() : reference.set(existingData);
        const allowedIdentities = [];
        await resetDocument();
        for (const [identity, client] of Object.entries(fixture.clients)) {
          if (await isAllowed(OPERATIONS[operation](client.doc(path), data))) {
            allowedIdentities.push(identity);
            await resetDocument();
          }
        }
        await reference.set(existingData);
        expect(allowedIdentities).toEqual(allowed[operation] ?? []);
      },
    );
  },
);
