import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import Panel from '../../panel/Panel';
import '../../panel/panel.css';

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={new QueryClient()}>
    <Panel />
  </QueryClientProvider>,
);
