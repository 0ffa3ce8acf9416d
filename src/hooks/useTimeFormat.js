import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createTimeFormat } from '../utils/formatTime';
import { useCurrentUser } from './useCurrentUser';

/** Date and time formatters in the signed-in user's time zone and language. */
export const useTimeFormat = () => {
  const { language } = useTranslation().i18n;
  const timeZone = useCurrentUser().timezone;
  return useMemo(() => createTimeFormat({ timeZone, language }), [timeZone, language]);
};
