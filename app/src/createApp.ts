import type { ComponentType } from 'react';
import { App } from './App';
import { observeDeviceState } from './deviceState';
import { setServices, type AppServices } from './services/services';

export function createApp(services: AppServices): ComponentType {
  setServices(services);
  observeDeviceState();
  return App;
}
