import { createContext, use } from 'react';

import type { Services } from '@/services/services';

import type { AppContext } from './appContext';

export const ServicesContext = createContext<Services | null>(null);
export const LaunchedAppContext = createContext<AppContext | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useApp(): AppContext {
  const app = use(LaunchedAppContext);
  if (!app) throw new Error('useApp requires a LaunchedAppContext provider');
  return app;
}
