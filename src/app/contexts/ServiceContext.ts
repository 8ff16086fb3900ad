import { createContext, useContext } from 'react';

import type { Services } from '../../usecases/createServices';

export const ServiceContext = createContext<Services | null>(null);

export const useServices = (): Services => {
  const services = useContext(ServiceContext);
  if (!services) throw new Error('useServices requires a ServiceContext ancestor.');

  return services;
};
