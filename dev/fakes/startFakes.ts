import type { Mail } from '@keel/functions/services/mailer';
import express from 'express';
import { listen, type RunningServer } from '../listen';
import { startInbox } from './inbox';
import { createFakeMediaStoreRouter } from './mediaStore/fakeMediaStoreRouter';
import { createFakeModelRouter } from './model/fakeModelRouter';

interface FakesOptions {
  host?: string;
  port?: number;
  smtpPort?: number;
  /** Makes the fake model take about as long as a real one. */
  isModelPaced?: boolean;
  onMail?: (mail: Mail) => void;
}

export interface RunningFakes extends RunningServer {
  smtpPort: number;
}

/** Starts every fake in this process, because the Functions emulator runs many processes. */
export async function startFakes(options: FakesOptions = {}): Promise<RunningFakes> {
  const inbox = await startInbox(options.smtpPort ?? 0, options.onMail);
  const app = express()
    .use('/inbox', inbox.router)
    .use('/model', createFakeModelRouter({ isPaced: options.isModelPaced }))
    .use('/media', createFakeMediaStoreRouter());
  const server = await listen(app, options);
  return {
    url: server.url,
    smtpPort: inbox.smtpPort,
    async close() {
      await Promise.all([server.close(), inbox.close()]);
    },
  };
}
