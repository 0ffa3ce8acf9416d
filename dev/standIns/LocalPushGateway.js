import { collection, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import { PushGateway } from '../../src/api/PushGateway';

const OUTBOX_PAGE_SIZE = 20;

/** Delivers the server's outbox to the open app. Tests reach it as `mendstepPushGateway`. */
export class LocalPushGateway extends PushGateway {
  registrations = [];
  handlers = new Set();
  stopListening = null;

  constructor(db) {
    super();
    this.db = db;
    globalThis.mendstepPushGateway = this;
  }

  async register(userId) {
    this.registrations.push(userId);
    this.stopListening ??= this.listenToOutbox(userId);
    return { token: `local-${userId}`, platform: 'local' };
  }

  onMessage(handler) {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async unregister() {
    this.stopListening?.();
    this.stopListening = null;
  }

  emit({ kind, targetId, text, wasTapped = false }) {
    this.handlers.forEach(handler => handler({ kind, targetId, text, wasTapped }));
  }

  listenToOutbox(userId) {
    const newEntries = query(
      collection(this.db, 'outbox'),
      where('userId', '==', userId),
      where('createdAt', '>=', Date.now()),
      orderBy('createdAt', 'desc'),
      limit(OUTBOX_PAGE_SIZE),
    );
    return onSnapshot(
      newEntries,
      snapshot => {
        for (const change of snapshot.docChanges()) {
          if (change.type === 'added') this.emit(change.doc.data());
        }
      },
      error => console.warn(`The outbox listener stopped: ${error.code}`),
    );
  }
}
