import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import { isInCall } from '../store/callStore';

const isAndroid = Platform.OS === 'android';
// iOS ships no es-US voice.
const VOICE_LOCALES = { en: 'en-US', es: isAndroid ? 'es-US' : 'es-MX' };
// Subscribing to tts-error is itself an error on iOS.
const END_EVENTS = ['tts-finish', 'tts-cancel', ...(isAndroid ? ['tts-error'] : [])];
// Android refuses 4,000 characters or more, so long text is split at whitespace.
const SEGMENT_PATTERN = /\S[\s\S]{0,2999}(?=\s|$)|\S{3000}/g;

let activeController = null;

/** Resolves to the name of the event that ended the utterance. */
const waitForEnd = (utteranceId, signal) =>
  new Promise(resolve => {
    const settleUtterance = eventName => {
      subscriptions.forEach(subscription => subscription.remove());
      signal.removeEventListener('abort', handleAbort);
      resolve(eventName);
    };
    const handleAbort = () => settleUtterance('tts-cancel');
    const subscriptions = END_EVENTS.map(eventName =>
      Tts.addEventListener(eventName, event => {
        if (event.utteranceId === utteranceId) settleUtterance(eventName);
      }),
    );
    signal.addEventListener('abort', handleAbort);
    if (signal.aborted) handleAbort();
  });

const stop = () => {
  if (!activeController) return;
  activeController.abort();
  activeController = null;
  // It rejects while the engine is not ready, and then nothing is being spoken.
  Tts.stop(false).catch(() => {});
};

/** Resolves at the end of `text` or on stop(). Rejects when the engine or the voice is missing. */
const speak = async (text, { language }) => {
  // Speaking changes the audio session's category, which would cut the call's microphone.
  if (isInCall()) throw new Error('speech.speak is unavailable during a call');
  stop();
  activeController = new AbortController();
  const { signal } = activeController;

  await Tts.getInitStatus();
  await Tts.setDefaultLanguage(VOICE_LOCALES[language]);
  await Tts.setIgnoreSilentSwitch('ignore');
  for (const segment of text.match(SEGMENT_PATTERN) ?? []) {
    if (signal.aborted) return;
    const eventName = await waitForEnd(await Tts.speak(segment), signal);
    if (eventName === 'tts-cancel') return;
    if (eventName === 'tts-error') throw new Error('The speech engine emitted tts-error');
  }
};

export const speech = { speak, stop };
