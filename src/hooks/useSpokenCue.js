import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../config/runtime';

/** Speaks `text` whenever it changes. A null `text` is silence. */
export const useSpokenCue = text => {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (!text) return undefined;
    const { speech } = getDevice();
    // Every cue is also on screen, so a phone with no speech engine loses nothing.
    speech.speak(text, { language }).catch(() => {});
    return () => speech.stop();
  }, [text, language]);
};
