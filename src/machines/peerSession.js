// Both sides create the channel with the same id, so it needs no negotiation of its own.
const STATUS_CHANNEL_OPTIONS = { negotiated: true, id: 0 };

/**
 * One RTCPeerConnection between two session ids. It is negotiated once and never repaired: the
 * call machine replaces it. `onEvent` receives { type: 'connected' | 'disconnected' | 'failed' |
 * 'channelOpen' }, { type: 'stream', stream } and { type: 'message', text }.
 */
export const createPeerSession = ({ connection, localStream, isOfferer, sendSignal, onEvent }) => {
  let isClosed = false;
  let sentCount = 0;
  let receivedCount = 0;
  let pendingOperation = Promise.resolve();

  const emitEvent = event => {
    if (!isClosed) onEvent(event);
  };

  const reportFailure = () => emitEvent({ type: 'failed' });

  // Running in order means that a description is always sent and applied before its candidates.
  const enqueueOperation = operation => {
    pendingOperation = pendingOperation.then(() => isClosed || operation()).catch(reportFailure);
  };

  const sendNextSignal = (type, body) => {
    if (isClosed) return;
    sendSignal({ type, payload: JSON.stringify(body), sequence: sentCount }).catch(reportFailure);
    sentCount += 1;
  };

  const sendDescription = async description => {
    await connection.setLocalDescription(description);
    sendNextSignal(description.type, description);
  };

  const applySignal = async ({ type, payload }) => {
    if (type === 'candidate') {
      // One unusable candidate is not a failure, since another may connect.
      await connection.addIceCandidate(JSON.parse(payload)).catch(() => {});
      return;
    }
    await connection.setRemoteDescription(JSON.parse(payload));
    if (type === 'offer') await sendDescription(await connection.createAnswer());
  };

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) enqueueOperation(() => sendNextSignal('candidate', candidate));
  });
  connection.addEventListener('track', ({ streams }) =>
    emitEvent({ type: 'stream', stream: streams[0] }),
  );
  connection.addEventListener('connectionstatechange', () => {
    const type = connection.connectionState;
    if (['connected', 'disconnected', 'failed'].includes(type)) emitEvent({ type });
  });

  localStream.getTracks().forEach(track => connection.addTrack(track, localStream));
  // An offer with no video section would also stop the other party's video.
  if (isOfferer && localStream.getVideoTracks().length === 0) {
    connection.addTransceiver('video', { direction: 'recvonly' });
  }

  const channel = connection.createDataChannel('status', STATUS_CHANNEL_OPTIONS);
  channel.addEventListener('open', () => emitEvent({ type: 'channelOpen' }));
  channel.addEventListener('message', ({ data }) => emitEvent({ type: 'message', text: data }));

  if (isOfferer) enqueueOperation(async () => sendDescription(await connection.createOffer()));

  return {
    /** `signals` is every signal from the peer's session so far, in any order. */
    receiveSignals: signals => {
      const signalsBySequence = new Map(signals.map(signal => [signal.sequence, signal]));
      while (signalsBySequence.has(receivedCount)) {
        const signal = signalsBySequence.get(receivedCount);
        enqueueOperation(() => applySignal(signal));
        receivedCount += 1;
      }
    },

    sendMessage: text => {
      if (channel.readyState === 'open') channel.send(text);
    },

    close: () => {
      isClosed = true;
      connection.close();
    },
  };
};
