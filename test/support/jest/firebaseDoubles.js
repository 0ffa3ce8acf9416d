// Module doubles for firebase/auth and firebase/firestore. Queries ignore their constraints.
let documentsByPath = {};

/** `documents` maps a path, such as 'availability/therapist-1', to that document's data. */
export const setDocuments = documents => {
  documentsByPath = documents;
};

const createMocks = (names, implementation) =>
  Object.fromEntries(names.map(name => [name, jest.fn(implementation)]));

const createReference = (parent, ...segments) => ({
  id: segments.at(-1),
  path: [parent?.path, ...segments].filter(Boolean).join('/'),
});

const createSnapshot = ({ path }) => {
  const metadata = { fromCache: false, hasPendingWrites: false };
  const segments = path.split('/');
  const isDocument = segments.length % 2 === 0;
  if (isDocument) {
    const data = documentsByPath[path];
    return { id: segments.at(-1), metadata, exists: () => data !== undefined, data: () => data };
  }
  const docs = Object.keys(documentsByPath)
    .filter(documentPath => documentPath.replace(/\/[^/]+$/, '') === path)
    .map(documentPath => createSnapshot({ path: documentPath }));
  const docChanges = () => docs.map(doc => ({ type: 'added', doc }));
  return { docs, docChanges, metadata, size: docs.length, empty: docs.length === 0 };
};

export const firestore = {
  ...createMocks(['collection', 'doc'], createReference),
  ...createMocks(['where', 'orderBy', 'limit', 'limitToLast', 'startAfter', 'startAt']),
  ...createMocks(['documentId', 'initializeFirestore', 'disableNetwork', 'enableNetwork']),
  ...createMocks(['setDoc', 'updateDoc', 'deleteDoc', 'addDoc'], async () => {}),
  ...createMocks(['getDoc', 'getDocs', 'getDocFromServer', 'getDocsFromServer'], async reference =>
    createSnapshot(reference),
  ),
  query: jest.fn(reference => reference),
  onSnapshot: jest.fn((reference, ...args) => {
    args.find(arg => typeof arg === 'function')(createSnapshot(reference));
    return jest.fn();
  }),
};

export const auth = {
  ...createMocks(['initializeAuth', 'getReactNativePersistence']),
  ...createMocks(
    [
      'createUserWithEmailAndPassword',
      'deleteUser',
      'reauthenticateWithCredential',
      'sendEmailVerification',
      'sendPasswordResetEmail',
      'signInWithCustomToken',
      'signInWithEmailAndPassword',
      'signOut',
      'updatePassword',
      'verifyBeforeUpdateEmail',
    ],
    async () => {},
  ),
  EmailAuthProvider: { credential: (email, password) => ({ email, password }) },
  onAuthStateChanged: jest.fn(() => jest.fn()),
};
