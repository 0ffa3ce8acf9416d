import { getPushGateway } from '../config/runtime';

export const registerPush = async userId => getPushGateway()?.register(userId);

export const unregisterPush = async () => getPushGateway()?.unregister();
