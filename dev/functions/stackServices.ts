import type { Services } from '@keel/functions/services/services';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getAddresses, LOOPBACK_HOST, PROJECT_ID } from '../addresses';
import { createDevServices } from './createDevServices';

/** Passed from `startBackend` to the emulated functions, as JSON in `KEEL_STACK`. */
export interface StackSettings {
  /** Host name under which the app reaches this machine. */
  publicHost: string;
  portOffset: number;
  modelVariables: Record<string, string | undefined>;
}

/** Returns the services of a process that belongs to a running stack. */
export function createStackServices(settings: StackSettings): Services {
  const { ports, fakesUrl } = getAddresses(LOOPBACK_HOST, settings.portOffset);
  const publicAddresses = getAddresses(settings.publicHost, settings.portOffset);
  const app = initializeApp({ projectId: PROJECT_ID }, 'stack');
  return createDevServices({
    apiUrl: publicAddresses.apiUrl,
    fakesUrl,
    publicFakesUrl: publicAddresses.fakesUrl,
    smtpPort: ports.smtp,
    variables: settings.modelVariables,
    auth: getAuth(app),
    firestore: getFirestore(app),
    clock: { now: () => new Date() },
    logger,
  });
}
