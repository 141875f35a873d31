import { onInit } from 'firebase-functions/v2/core';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import type { GlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import type { Express } from 'express';
import { createApi } from './http/createApi';
import { runJob } from './jobs/runJob';
import { runMaintenance } from './jobs/runMaintenance';
import type { Services } from './services/services';

const JOB_PATH = 'jobs/{jobId}';

export interface Functions {
  api: ReturnType<typeof onRequest>;
  runJob: ReturnType<typeof onDocumentCreated<typeof JOB_PATH>>;
  runMaintenance: ReturnType<typeof onSchedule>;
}

/** The maximum for event functions. The default of 60 s would end a long reply. */
const TIMEOUT_SECONDS = 540;

/** `createServices` runs when an instance starts: secrets are unreadable during deployment. */
export function createFunctions(
  createServices: () => Services,
  secrets: GlobalOptions['secrets'] = [],
): Functions {
  let services: Services;
  let api: Express;
  onInit(() => {
    services = createServices();
    api = createApi(services);
  });

  const options = { secrets, timeoutSeconds: TIMEOUT_SECONDS, memory: '2GiB' } as const;
  return {
    api: onRequest(
      { ...options, invoker: 'public', concurrency: 80, maxInstances: 100 },
      (request, response) => void api(request, response),
    ),
    runJob: onDocumentCreated<typeof JOB_PATH>(
      { ...options, document: JOB_PATH, concurrency: 20, maxInstances: 100 },
      (event) => runJob(services, event.params.jobId),
    ),
    runMaintenance: onSchedule(
      { ...options, schedule: 'every 1 minutes', concurrency: 1, maxInstances: 10 },
      () => runMaintenance(services),
    ),
  };
}
