// What the entry point handed to App. A module, so that stores outside React can reach it too.
let runtime = null;

export const configureRuntime = ({ device, backend, pushGateway = null }) => {
  runtime = { device, backend, pushGateway };
};

export const getDevice = () => runtime.device;

export const getBackend = () => runtime.backend;

/** Null when this build has no push. */
export const getPushGateway = () => runtime.pushGateway;
