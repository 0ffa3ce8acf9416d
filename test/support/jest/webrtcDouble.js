const createEventTarget = properties => {
  const listeners = {};
  return {
    addEventListener: (type, listener) => {
      listeners[type] = listener;
    },
    emit: (type, event) => listeners[type](event),
    ...properties,
  };
};

export const createStream = kinds => {
  const tracks = kinds.map(kind => ({ kind, enabled: true }));
  return {
    getTracks: () => tracks,
    getVideoTracks: () => tracks.filter(track => track.kind === 'video'),
  };
};

const createConnection = () => {
  const channel = createEventTarget({ readyState: 'open', send: jest.fn() });
  const connection = createEventTarget({
    channel,
    remoteDescription: null,
    appliedCandidates: [],
    addTrack: jest.fn(),
    addTransceiver: jest.fn(),
    close: jest.fn(),
    createDataChannel: () => channel,
    createOffer: async () => ({ type: 'offer', sdp: 'local offer' }),
    createAnswer: async () => ({ type: 'answer', sdp: 'local answer' }),
    setLocalDescription: async () => {},
    setRemoteDescription: async description => {
      connection.remoteDescription = description;
    },
    addIceCandidate: async candidate => {
      if (!connection.remoteDescription) throw new Error('remoteDescription is null');
      connection.appliedCandidates.push(candidate);
    },
    setConnectionState: connectionState => {
      connection.connectionState = connectionState;
      connection.emit('connectionstatechange');
    },
  });
  return connection;
};

/** A `device.webrtc` whose peer connections are listed in `connections` and driven by the test. */
export const createWebrtcDouble = () => {
  const connections = [];
  return {
    connections,
    VideoView: () => null,
    createPeerConnection: () => {
      connections.push(createConnection());
      return connections.at(-1);
    },
    openStream: jest.fn(async ({ hasVideo }) =>
      createStream(hasVideo ? ['audio', 'video'] : ['audio']),
    ),
    releaseStream: jest.fn(),
    setFacingMode: jest.fn(async () => {}),
    startCallAudio: jest.fn(),
    stopCallAudio: jest.fn(),
  };
};
