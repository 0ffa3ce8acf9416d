import { createSocket } from 'node:dgram';
import { createRelayGateway } from '../../functions/src/gateways/RelayGateway.js';
import { PORTS } from '../stack/environment.js';
import { HOST } from '../stack/ports.js';

const HEADER_BYTES = 20;
const ATTRIBUTE_BYTES = 12;
const BINDING_REQUEST = 0x0001;
const BINDING_RESPONSE = 0x0101;
const MAPPED_ADDRESS = 0x0001;
const IPV4_FAMILY = 0x0001;

const createBindingResponse = (request, { address, port }) => {
  const response = Buffer.alloc(HEADER_BYTES + ATTRIBUTE_BYTES);
  response.writeUInt16BE(BINDING_RESPONSE, 0);
  response.writeUInt16BE(ATTRIBUTE_BYTES, 2);
  // The magic cookie and the transaction id are echoed.
  request.copy(response, 4, 4, HEADER_BYTES);
  response.writeUInt16BE(MAPPED_ADDRESS, 20);
  response.writeUInt16BE(ATTRIBUTE_BYTES - 4, 22);
  response.writeUInt16BE(IPV4_FAMILY, 24);
  response.writeUInt16BE(port, 26);
  response.set(address.split('.').map(Number), 28);
  return response;
};

/** Answers STUN binding requests on loopback, which gives two local tabs a loopback candidate. */
export const startStunServer = () => {
  const socket = createSocket('udp4');
  socket.on('message', (request, sender) => {
    if (request.length < HEADER_BYTES || request.readUInt16BE(0) !== BINDING_REQUEST) return;
    socket.send(createBindingResponse(request, sender), sender.port, sender.address);
  });
  socket.bind(PORTS.stun, HOST).unref();
};

export const createRelayStandIn = () =>
  createRelayGateway({ urls: [`stun:${HOST}:${PORTS.stun}`], secret: 'stand-in-secret' });
