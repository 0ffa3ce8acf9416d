const EXITS = { left: 'left', visitClosed: 'ended', sessionReplaced: 'replaced', failed: 'failed' };

// phase → event → next phase. A phase with no row is final; an event that is not listed is ignored.
const TRANSITIONS = {
  joining: { held: 'held', peerAbsent: 'waiting', peerPresent: 'connecting', ...EXITS },
  held: { peerAbsent: 'waiting', peerPresent: 'connecting', ...EXITS },
  waiting: { held: 'held', peerPresent: 'connecting', connectionLost: 'reconnecting', ...EXITS },
  connecting: {
    held: 'held',
    peerAbsent: 'waiting',
    peerConnected: 'connected',
    connectionLost: 'reconnecting',
    ...EXITS,
  },
  connected: {
    peerAbsent: 'waiting',
    peerPresent: 'reconnecting',
    connectionLost: 'reconnecting',
    ...EXITS,
  },
  reconnecting: { held: 'held', peerAbsent: 'waiting', peerConnected: 'connected', ...EXITS },
};

export const getNextPhase = (phase, event) => TRANSITIONS[phase]?.[event] ?? phase;

export const isFinalPhase = phase => !TRANSITIONS[phase];
