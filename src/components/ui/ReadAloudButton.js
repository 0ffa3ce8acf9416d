import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../../config/runtime';
import { useIsInCall } from '../../store/callStore';
import { showToast } from '../../store/noticeStore';
import Button from './Button';

/** Speaks `text` in `language` (default: the app's). Stops on blur and on unmount. */
const ReadAloudButton = ({ text, language, ...props }) => {
  const { t, i18n } = useTranslation();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const isInCall = useIsInCall();
  const { speech } = getDevice();

  useFocusEffect(
    useCallback(() => {
      if (!isSpeaking) return undefined;
      let isSettled = false;
      speech
        .speak(text, { language: language ?? i18n.language })
        .catch(() => showToast(i18n.t('common.speechUnavailable')))
        .finally(() => {
          isSettled = true;
          setIsSpeaking(false);
        });
      // Once settled, stop() would interrupt another component's utterance.
      return () => {
        if (!isSettled) speech.stop();
      };
    }, [isSpeaking, speech, text, language, i18n]),
  );

  // Speech would take the audio session from the call.
  if (isInCall) return null;
  return (
    <Button
      variant="tinted"
      icon={isSpeaking ? 'stop-circle-outline' : 'volume-high'}
      label={t(isSpeaking ? 'common.stopReading' : 'common.readAloud')}
      onPress={() => setIsSpeaking(!isSpeaking)}
      {...props}
    />
  );
};

export default ReadAloudButton;
