import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { subscribeToControlEvents } from '../control/events';
import { queryClient, stackPorts } from './control';
import './base.css';

export function renderPage(page: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no #root element');
  subscribeToControlEvents(stackPorts, () => void queryClient.invalidateQueries());
  createRoot(container).render(
    <QueryClientProvider client={queryClient}>{page}</QueryClientProvider>,
  );
}
