import { json } from 'node:stream/consumers';
import { SAMPLE_PASSWORD } from '../clinic/people.js';
import { bookVisitNow } from '../clinic/visits.js';
import { SAMPLE_LOGINS } from '../seed/people.js';
import { PORTS } from '../stack/environment.js';
import { HOST, PROJECT_ID } from '../stack/ports.js';

const LIST_LENGTH = 12;
const AUTH_MAIL_URL = `http://${HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

const listNewest = async ({ db }, collection, timeField) => {
  const snapshot = await db
    .collection(collection)
    .orderBy(timeField, 'desc')
    .limit(LIST_LENGTH)
    .get();
  return snapshot.docs.map(document => document.data());
};

const addAddressee = async (clinic, push) => ({
  ...push,
  to: (await clinic.db.doc(`users/${push.userId}`).get()).get('name'),
});

const ROUTES = {
  'GET /state': async clinic => {
    const pushes = await listNewest(clinic, 'outbox', 'createdAt');
    const { oobCodes } = await (await fetch(AUTH_MAIL_URL)).json();
    return {
      logins: SAMPLE_LOGINS,
      password: SAMPLE_PASSWORD,
      mails: await listNewest(clinic, 'devMail', 'at'),
      authMails: oobCodes.reverse().slice(0, LIST_LENGTH),
      texts: await listNewest(clinic, 'devSms', 'at'),
      pushes: await Promise.all(pushes.map(push => addAddressee(clinic, push))),
      model: {
        delayMs: 0,
        mode: 'normal',
        ...(await clinic.db.doc('devSettings/model').get()).data(),
      },
    };
  },
  'POST /model': async (clinic, request) =>
    clinic.db.doc('devSettings/model').set(await json(request), { merge: true }),
  'POST /visit': async clinic =>
    bookVisitNow(
      clinic,
      await clinic.getRecord('users', 'sample-pt'),
      await clinic.getRecord('users', 'sample-ruth'),
    ),
};

/** A Vite plugin that serves the data and the buttons of the /dev/ page. */
export const createPanelPlugin = clinic => ({
  name: 'mendstep-dev-panel',
  configureServer: server => {
    server.middlewares.use('/dev/api', async (request, response, next) => {
      const handleRoute = ROUTES[`${request.method} ${request.url}`];
      if (!handleRoute) return next();
      return handleRoute(clinic, request).then(
        result => response.end(JSON.stringify(result)),
        next,
      );
    });
  },
});
