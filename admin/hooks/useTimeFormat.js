import { createTimeFormat } from '../../src/utils/formatTime';
import { useAgent } from '../api/session';

export const useTimeFormat = () =>
  createTimeFormat({ timeZone: useAgent().timezone, language: 'en' });
