import type { ComponentType } from 'react';
import { observeDeviceState } from './api/queryClient';
import { App } from './App';
import { setServices, type AppServices } from './services/services';

export function createApp(services: AppServices): ComponentType {
  setServices(services);
  observeDeviceState();
  return App;
}
