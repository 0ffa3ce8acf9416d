// Messages are collected, since React and timers would swallow a throw from the console method.
// A test that expects a message replaces the method with jest.spyOn.
const { format } = require('node:util');

const messages = [];

const assertNoMessages = () => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
};

for (const method of ['error', 'warn']) {
  console[method] = (...args) => {
    messages.push(new Error(`Unexpected console.${method}: ${format(...args)}`).stack);
  };
}

afterEach(assertNoMessages);
afterAll(assertNoMessages);
