import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions.js';
import { ChatCompletionsGateway } from './src/gateways/ChatCompletionsGateway.js';
import { createRelayGateway } from './src/gateways/RelayGateway.js';

const gatewaySettings = defineJsonSecret('GATEWAY_SETTINGS');

initializeApp();
setGlobalOptions({ region: 'us-central1', memory: '512MiB', secrets: [gatewaySettings] });

// A feature whose gateway is absent says that it is unavailable. To offer sign-in by code, add the
// clinic's `mail` (a MailGateway) and `sms` (an SmsGateway) here.
const createGateways = ({ model, relay }) => ({
  model: model && new ChatCompletionsGateway(model),
  relay: relay && createRelayGateway(relay),
});

const functions = createFunctions(() => ({
  db: getFirestore(),
  auth: getAuth(),
  gateways: createGateways(gatewaySettings.value()),
  getNow: Date.now,
}));

export const {
  accounts,
  admin,
  assessments,
  calls,
  home,
  images,
  messages,
  monitoring,
  notes,
  plans,
  records,
  visits,
} = functions.callables;

export const { sweeps } = functions;
