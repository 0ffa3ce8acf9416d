import { ModelGateway } from './ModelGateway.js';

/** Calls a server that implements the chat-completions protocol, such as llama.cpp, vLLM or Ollama. */
export class ChatCompletionsGateway extends ModelGateway {
  /** `baseUrl` is the address before `/chat/completions`. `apiKey` is optional. */
  constructor({ baseUrl, modelName, apiKey }) {
    super();
    this.url = `${baseUrl.replace(/\/+$/, '')}/chat/completions`;
    this.modelName = modelName;
    this.apiKey = apiKey;
  }

  async generateReply({ instructions, input, replySchema }, signal) {
    const response = await fetch(this.url, {
      method: 'POST',
      signal,
      // Health data goes only to the address that the operator configured.
      redirect: 'error',
      headers: {
        'Content-Type': 'application/json',
        ...(this.apiKey && { Authorization: `Bearer ${this.apiKey}` }),
      },
      body: JSON.stringify({
        model: this.modelName,
        temperature: 0,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(input) },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', strict: true, schema: replySchema },
        },
      }),
    });
    if (!response.ok) throw new Error(`Model server returned HTTP ${response.status}`);

    const completion = await response.json();
    const message = completion.choices?.[0]?.message;
    if (message?.refusal) throw new Error('Model refused the request');
    if (!message?.content) throw new Error('Model response has no message content');
    return JSON.parse(message.content);
  }
}
