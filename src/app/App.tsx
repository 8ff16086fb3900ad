import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { Services } from '../usecases/createServices';
import { AppContent } from './AppContent';
import { UiProvider } from './components/UiProvider';
import { ServiceContext } from './contexts/ServiceContext';

// Queries and mutations use the device, never the network, so they must not pause while it is offline.
const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } } });

export const App = ({ services }: { services: Services }): ReactElement => {
  const [queryClient] = useState(createQueryClient);

  return (
    <ServiceContext value={services}>
      <QueryClientProvider client={queryClient}>
        <UiProvider>
          <AppContent />
        </UiProvider>
      </QueryClientProvider>
    </ServiceContext>
  );
};
