import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { UiProvider } from '../src/app/components/UiProvider';
import { ModalStackProvider } from '../src/app/contexts/ModalStackContext';
import { ServiceContext } from '../src/app/contexts/ServiceContext';
import type { StoredData } from './builders';
import { loadServices } from './loadServices';

/** Renders one component with services, the theme and the modal host, but without navigation or a query client. */
export const renderComponent = async (element: ReactElement, storedData: StoredData = {}) => {
  const services = await loadServices(storedData);
  const Providers = ({ children }: PropsWithChildren) => (
    <ServiceContext value={services}>
      <UiProvider>
        <ModalStackProvider>{children}</ModalStackProvider>
      </UiProvider>
    </ServiceContext>
  );

  render(element, { wrapper: Providers });
  return services;
};
