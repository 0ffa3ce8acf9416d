import { runInTransaction } from './store.js';

/** The part of a handler's context that does not depend on the caller. */
export const createContext = ({ db, auth, gateways, getNow }) => {
  const context = {
    db,
    auth,
    gateways,
    now: getNow(),
    runTransaction: work =>
      runInTransaction(db, store => work({ ...context, store, now: getNow() })),
  };
  return context;
};
