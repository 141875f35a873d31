import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Environment } from '../config/environment';
import type { Mailer } from './mailer';
import type { MediaStore } from './mediaStore';
import type { ModelProvider } from './model/modelProvider';
import type { OAuthClient } from './oauthClient';

export interface Clock {
  now(): Date;
}

/** Structured log. Fields hold ids, codes and counts, never user content or credentials. */
export type LogFields = Record<string, string | number | boolean | null | undefined>;

export interface Logger {
  info(message: string, fields?: LogFields): void;
  warn(message: string, fields?: LogFields): void;
  error(message: string, fields?: LogFields): void;
}

export interface Services {
  environment: Environment;
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  logger: Logger;
  modelProvider: ModelProvider;
  mediaStore: MediaStore;
  mailer: Mailer;
  oauthClient: OAuthClient;
}
