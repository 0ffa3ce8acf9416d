import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { queryClient } from '../src/api/queryClient';
import i18n from '../src/config/i18n';
import { configureRuntime } from '../src/config/runtime';
import { startSession } from './api/session';
import ConsoleApp from './ConsoleApp';
import errors from './errors.json';
import './styles/base.css';
import './styles/controls.css';
import './styles/layout.css';
import './styles/states.css';
import './styles/pages.css';
import { applyThemeTokens } from './styles/tokens';

/** `backend` is the result of `createBackend`, supplied by the entry point. */
export const renderConsole = ({ backend }) => {
  configureRuntime({ backend });
  i18n.addResourceBundle('en', 'translation', { errors }, true);
  applyThemeTokens(document.documentElement);
  startSession();
  createRoot(document.getElementById('root')).render(
    <QueryClientProvider client={queryClient}>
      <ConsoleApp />
    </QueryClientProvider>,
  );
};
