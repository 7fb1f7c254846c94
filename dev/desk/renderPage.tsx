import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { subscribeToControlEvents } from '../control/events';
import { queryClient, stackPorts } from './control';
import './base.css';

async function refetchAllQueries(): Promise<void> {
  // An invalidation alone would reuse a first fetch that began before the event.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

export function renderPage(page: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no #root element');
  subscribeToControlEvents(stackPorts, () => void refetchAllQueries());
  createRoot(container).render(
    <QueryClientProvider client={queryClient}>{page}</QueryClientProvider>,
  );
}
