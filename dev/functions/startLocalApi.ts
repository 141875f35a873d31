import { randomUUID } from 'node:crypto';
import type { LogFields, Logger, Services } from '@keel/functions/services/services';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../addresses';
import { startFakes } from '../fakes/startFakes';
import { listen, type RunningServer } from '../listen';
import { createApiServer } from './createApiServer';
import { createDevServices } from './createDevServices';
import { ManualClock } from './manualClock';

export interface LocalApiOptions {
  firestoreProjectId: string;
  /** Returns environment variables that replace the development defaults. */
  getVariables?: (fakesUrl: string) => Record<string, string>;
  /** Returns services that replace the development ones. */
  getServiceOverrides?: (services: Services, fakesUrl: string) => Partial<Services>;
}

export interface LogEntry {
  severity: keyof Logger;
  message: string;
  fields?: LogFields;
}

export interface LocalApi extends RunningServer {
  fakesUrl: string;
  services: Services;
  clock: ManualClock;
  logEntries: LogEntry[];
}

/** Starts the API in this process on the emulators, with fakes and a clock of its own. */
export async function startLocalApi(options: LocalApiOptions): Promise<LocalApi> {
  const fakes = await startFakes();
  const app = express();
  const server = await listen(app);
  // The Auth emulator signs users in to its default project only.
  const authApp = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestoreApp = initializeApp({ projectId: options.firestoreProjectId }, randomUUID());
  const clock = new ManualClock();
  const logEntries: LogEntry[] = [];

  const devServices = createDevServices({
    apiUrl: server.url,
    fakesUrl: fakes.url,
    publicFakesUrl: fakes.url,
    smtpPort: fakes.smtpPort,
    variables: options.getVariables?.(fakes.url) ?? {},
    auth: getAuth(authApp),
    firestore: getFirestore(firestoreApp),
    clock,
    logger: createRecordingLogger(logEntries),
  });
  const services = { ...devServices, ...options.getServiceOverrides?.(devServices, fakes.url) };
  app.use(createApiServer(services));

  return {
    url: server.url,
    fakesUrl: fakes.url,
    services,
    clock,
    logEntries,
    async close() {
      await Promise.all([server.close(), fakes.close()]);
      await Promise.all([deleteApp(authApp), deleteApp(firestoreApp)]);
    },
  };
}

function createRecordingLogger(logEntries: LogEntry[]): Logger {
  return {
    info: (message, fields) => logEntries.push({ severity: 'info', message, fields }),
    warn: (message, fields) => logEntries.push({ severity: 'warn', message, fields }),
    error: (message, fields) => logEntries.push({ severity: 'error', message, fields }),
  };
}
