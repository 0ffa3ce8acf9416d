import { setImmediate as flushPromises } from 'node:timers/promises';
import { loadOnPlatform } from './loadOnPlatform';

const ENGLISH = { language: 'en' };
const UTTERANCE_ID = 7;

const loadSpeech = (os = 'android') =>
  loadOnPlatform(os, () => {
    const { DeviceEventEmitter, NativeModules } = require('react-native');
    const engine = {
      getInitStatus: jest.fn(async () => 'success'),
      setDefaultLanguage: jest.fn(async () => 'success'),
      setIgnoreSilentSwitch: jest.fn(async () => 'success'),
      speak: jest.fn(async text => {
        if (text.length >= 4000) throw new Error('invalid_request');
        return UTTERANCE_ID;
      }),
      stop: jest.fn(async () => true),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    };
    NativeModules.TextToSpeech = engine;
    const emitEvent = async (name, utteranceId = UTTERANCE_ID) => {
      await flushPromises();
      DeviceEventEmitter.emit(name, { utteranceId });
    };
    const countListeners = name => DeviceEventEmitter.listenerCount(name);
    return { ...require('../../../src/device/speech'), engine, emitEvent, countListeners };
  });

// On a cold cache, Babel would otherwise transform the library within the first test's timeout.
beforeAll(() => {
  loadSpeech();
});

test('resolves and unsubscribes when the utterance finishes', async () => {
  const { speech, emitEvent, countListeners } = loadSpeech();
  await Promise.all([speech.speak('Bend your knee', ENGLISH), emitEvent('tts-finish')]);
  expect(countListeners('tts-finish')).toBe(0);
});

test('ignores the cancel event of an earlier utterance', async () => {
  const { speech, emitEvent } = loadSpeech();
  const onSettled = jest.fn();
  speech.speak('Bend your knee', ENGLISH).then(onSettled);
  await emitEvent('tts-cancel', UTTERANCE_ID - 1);
  await flushPromises();
  expect(onSettled).not.toHaveBeenCalled();
});

test('resolves on stop without an engine event', async () => {
  const { speech, engine } = loadSpeech();
  const speaking = speech.speak('Bend your knee', ENGLISH);
  await flushPromises();
  speech.stop();
  await speaking;
  expect(engine.stop).toHaveBeenCalled();
});

test('stays silent when stopped while the engine initializes', async () => {
  const { speech, engine } = loadSpeech();
  const speaking = speech.speak('Bend your knee', ENGLISH);
  speech.stop();
  await speaking;
  expect(engine.speak).not.toHaveBeenCalled();
});

test("splits text over Android's length limit between words", async () => {
  const { speech, engine, emitEvent } = loadSpeech();
  const text = 'Breathe slowly. '.repeat(300).trim();
  const speaking = speech.speak(text, ENGLISH);
  await emitEvent('tts-finish');
  await emitEvent('tts-finish');
  await speaking;
  expect(engine.speak.mock.calls.map(([segment]) => segment).join(' ')).toBe(text);
});

test('rejects on an engine error', async () => {
  const { speech, emitEvent } = loadSpeech();
  emitEvent('tts-error');
  await expect(speech.speak('Bend your knee', ENGLISH)).rejects.toThrow('tts-error');
});

test('does not subscribe to tts-error on iOS', async () => {
  const { speech, countListeners } = loadSpeech('ios');
  speech.speak('Doble la rodilla', { language: 'es' });
  await flushPromises();
  expect(['tts-finish', 'tts-error'].map(countListeners)).toEqual([1, 0]);
});

test('rejects during a call', async () => {
  const { speech } = loadSpeech();
  require('../../../src/store/callStore').setIsInCall(true);
  await expect(speech.speak('Bend your knee', ENGLISH)).rejects.toThrow('during a call');
});
