import type { Auth } from 'firebase/auth';
import type { ThemePreference } from '../theme';
import type { Billing } from './billing';
import type { DatePickerComponent } from './datePicker';
import type { FilePicker } from './filePicker';
import type { IdentityProviders } from './identityProviders';
import type { Notifications } from './notifications';
import type { Sharing } from './sharing';
import type { WebsiteViewComponent } from './websiteView';

/** A `fetch` whose response body is readable while it arrives. */
export type StreamingFetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body: string; signal: AbortSignal },
) => Promise<Pick<Response, 'ok' | 'status' | 'body' | 'json'>>;

/** Everything that an entry point supplies to `createApp`. */
export interface AppServices {
  apiUrl: string;
  auth: Auth;
  streamingFetch: StreamingFetch;
  identityProviders: IdentityProviders;
  billing: Billing;
  notifications: Notifications;
  sharing: Sharing;
  filePicker: FilePicker;
  /** Applies the theme to the system's views: dialogs, pickers, menus and share sheets. */
  setColorScheme(preference: ThemePreference): void;
  DatePicker: DatePickerComponent;
  WebsiteView: WebsiteViewComponent;
}

let currentServices: AppServices | undefined;

export function setServices(services: AppServices): void {
  currentServices = services;
}

export function getServices(): AppServices {
  if (!currentServices) throw new Error('getServices was called before createApp');
  return currentServices;
}
