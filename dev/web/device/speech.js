import { deviceLog } from './deviceLog';

const SILENT_MS_PER_CHARACTER = 10;

let settleUtterance = () => {};

const stop = () => {
  settleUtterance();
  window.speechSynthesis.cancel();
};

const speak = (text, { language }) => {
  stop();
  deviceLog.utterances.push({ text, language });
  return new Promise(resolve => {
    settleUtterance = resolve;
    // Headless Chromium has no voices, and may fire neither `end` nor `error`.
    if (window.speechSynthesis.getVoices().length === 0) {
      setTimeout(resolve, text.length * SILENT_MS_PER_CHARACTER);
      return;
    }
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = language;
    utterance.onend = () => resolve();
    utterance.onerror = () => resolve();
    window.speechSynthesis.speak(utterance);
  });
};

// The first call starts loading the voices and returns none.
window.speechSynthesis.getVoices();

export const speech = { speak, stop };
