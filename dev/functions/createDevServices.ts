import { parseEnvironment } from '@keel/functions/config/environment';
import { createModelProvider } from '@keel/functions/services/model/openAiModelProvider';
import type { Services } from '@keel/functions/services/services';
import { createSmtpMailer } from '@keel/functions/services/smtpMailer';
import { LOOPBACK_HOST } from '../addresses';
import { DEV_WEBHOOK_SECRET } from '../fakes/billing/sendBillingEvent';
import { createFakeMediaStore } from '../fakes/mediaStore/fakeMediaStore';
import { getFakeModelVariables } from '../fakes/model/fakeModelClient';
import { createFakeOAuthClient } from '../fakes/oauth/fakeOAuthClient';

export interface DevAddresses {
  /** Address of the API as the app reaches it. */
  apiUrl: string;
  /** Address of the fakes as the functions reach them. */
  fakesUrl: string;
  /** Address of the fakes as the app reaches them. */
  publicFakesUrl: string;
  smtpPort: number;
}

type DevServiceOptions = DevAddresses &
  Pick<Services, 'auth' | 'firestore' | 'clock' | 'logger'> & {
    /** Replace the defaults. With `MODEL_BASE_URL`, no capability uses the fake model. */
    variables: Record<string, string | undefined>;
  };

export function createDevServices(options: DevServiceOptions): Services {
  const { apiUrl, fakesUrl, publicFakesUrl, smtpPort, variables, ...services } = options;
  const environment = parseEnvironment({
    API_URL: apiUrl,
    TERMS_URL: 'https://example.com/terms',
    PRIVACY_URL: 'https://example.com/privacy',
    HASH_KEY: 'development-hash-key-of-at-least-32-characters',
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_USER: 'development',
    SMTP_PASSWORD: 'development',
    MAIL_FROM: 'Keel <hello@example.com>',
    GOOGLE_CLIENT_ID: 'development',
    APPLE_CLIENT_ID: 'development',
    CHECKOUT_URL_IOS: 'https://example.com/checkout',
    CHECKOUT_URL_ANDROID: 'https://example.com/checkout',
    BILLING_PORTAL_URL: 'https://example.com/portal',
    BILLING_WEBHOOK_SECRET: DEV_WEBHOOK_SECRET,
    ...variables,
  });
  return {
    ...services,
    environment,
    modelProvider: createModelProvider(
      variables.MODEL_BASE_URL ? variables : { ...getFakeModelVariables(fakesUrl), ...variables },
    ),
    mediaStore: createFakeMediaStore(fakesUrl, publicFakesUrl),
    mailer: createSmtpMailer({
      host: LOOPBACK_HOST,
      port: smtpPort,
      from: environment.MAIL_FROM,
      requireTls: false,
    }),
    oauthClient: createFakeOAuthClient(),
  };
}
