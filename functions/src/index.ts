import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getStorage } from 'firebase-admin/storage';
import * as logger from 'firebase-functions/logger';
import { parseEnvironment } from './config/environment';
import { readVariables, SECRETS } from './config/secrets';
import { createFunctions } from './createFunctions';
import { createCloudMediaStore } from './services/cloudMediaStore';
import { createHttpOAuthClient } from './services/httpOAuthClient';
import { createModelProvider } from './services/model/openAiModelProvider';
import type { Services } from './services/services';
import { createSmtpMailer } from './services/smtpMailer';

function createProductionServices(): Services {
  const variables = readVariables();
  const environment = parseEnvironment(variables);
  const app = initializeApp();
  return {
    environment,
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: { now: () => new Date() },
    logger,
    modelProvider: createModelProvider(variables),
    mediaStore: createCloudMediaStore(getStorage(app).bucket()),
    mailer: createSmtpMailer({
      host: environment.SMTP_HOST,
      port: environment.SMTP_PORT,
      from: environment.MAIL_FROM,
      credentials: { user: environment.SMTP_USER, password: environment.SMTP_PASSWORD },
    }),
    oauthClient: createHttpOAuthClient(environment),
  };
}

export const { api, runJob, runMaintenance } = createFunctions(createProductionServices, [SECRETS]);
