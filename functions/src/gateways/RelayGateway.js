import { createHmac } from 'node:crypto';
import { SECOND_MS } from '../../domain/time.js';

/**
 * The operator's STUN and TURN servers. `secret` is coturn's `static-auth-secret`: the username
 * carries the expiry, and the credential is its HMAC-SHA1.
 */
export const createRelayGateway = ({ urls, secret }) => ({
  createIceServers: ({ sessionId, expiresAt }) => {
    // The relay logs usernames, so they hold the random sessionId and no user id.
    const username = `${Math.floor(expiresAt / SECOND_MS)}:${sessionId}`;
    const credential = createHmac('sha1', secret).update(username).digest('base64');
    return [{ urls, username, credential }];
  },
});
