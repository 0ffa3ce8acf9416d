export const createStandInGateways = () => ({});
