import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { ChatCompletionsGateway } from '../../../functions/src/gateways/ChatCompletionsGateway.js';

const MODEL_REQUEST = {
  instructions: 'Summarize.',
  input: { pain: 3 },
  replySchema: { type: 'object' },
};

let server, receivedRequests, respond;

const respondWithMessage = message => {
  respond = response => response.end(JSON.stringify({ choices: [{ message }] }));
};

const generateReply = ({ apiKey, signal } = {}) => {
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1/`;
  const gateway = new ChatCompletionsGateway({ baseUrl, modelName: 'clinic-model', apiKey });
  return gateway.generateReply(MODEL_REQUEST, signal);
};

beforeEach(async () => {
  receivedRequests = [];
  respondWithMessage({ content: '{"risk":"low"}' });
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    receivedRequests.push({ method, url, headers, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('posts the instructions, input and reply schema', async () => {
  await generateReply();

  expect(receivedRequests).toMatchObject([
    {
      method: 'POST',
      url: '/v1/chat/completions',
      body: {
        model: 'clinic-model',
        messages: [
          { role: 'system', content: 'Summarize.' },
          { role: 'user', content: '{"pain":3}' },
        ],
        response_format: { type: 'json_schema', json_schema: { schema: { type: 'object' } } },
      },
    },
  ]);
});

test('returns the parsed message content', async () => {
  expect(await generateReply()).toEqual({ risk: 'low' });
});

test.each([
  ['test-key', 'Bearer test-key'],
  ['', undefined],
])('with apiKey %j sends Authorization %j', async (apiKey, expectedHeader) => {
  await generateReply({ apiKey });

  expect(receivedRequests[0].headers.authorization).toBe(expectedHeader);
});

test('rejects an error status', async () => {
  respond = response => response.writeHead(503).end();

  await expect(generateReply()).rejects.toThrow('HTTP 503');
});

test.each([
  ['a refusal', { content: null, refusal: 'I cannot help.' }, 'refused'],
  ['empty content', { content: '' }, 'no message content'],
  ['truncated JSON', { content: '{"summary": "You' }, SyntaxError],
])('rejects %s', async (description, message, expectedError) => {
  respondWithMessage(message);

  await expect(generateReply()).rejects.toThrow(expectedError);
});

test('does not follow a redirect', async () => {
  respond = response => response.writeHead(307, { Location: '/elsewhere' }).end();

  await expect(generateReply()).rejects.toThrow('fetch failed');
  expect(receivedRequests).toHaveLength(1);
});

test('stops waiting when the signal aborts', async () => {
  const controller = new AbortController();
  respond = () => controller.abort();

  await expect(generateReply({ signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
});
