import '../styles/index.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createHashRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { ApiContext, createApiClient } from '../api/client';
import type { FirebaseServices } from '../api/firebaseServices';
import { queryClient } from '../api/queries';
import { drafts, pendingRequestIds } from '../form/drafts';
import { routes } from './routes';
import { useSessionStore } from './sessionStore';

export function mountConsole(services: FirebaseServices): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id="root"');

  onAuthStateChanged(services.auth, (user) => {
    queryClient.clear();
    drafts.clear();
    pendingRequestIds.clear();
    useSessionStore.setState({ status: user ? 'signed_in' : 'signed_out' });
  });
  window.addEventListener('beforeunload', (event) => {
    if (services.auth.currentUser && drafts.size > 0) event.preventDefault();
  });

  createRoot(container).render(
    <StrictMode>
      <ApiContext value={createApiClient(services)}>
        <QueryClientProvider client={queryClient}>
          <RouterProvider router={createHashRouter(routes)} />
        </QueryClientProvider>
      </ApiContext>
    </StrictMode>,
  );
}
