import { createContext, useContext } from 'react';
import type { Services } from '../services/Services';

export const ServicesContext = createContext<Services | null>(null);

export function usePlatformServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('ServicesContext is missing');
  return services;
}
