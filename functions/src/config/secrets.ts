import { defineJsonSecret } from 'firebase-functions/params';

/**
 * JSON object of every secret variable. Firebase refuses to deploy while a declared secret is
 * absent, so one parameter per variable would make the optional ones mandatory.
 */
export const SECRETS = defineJsonSecret<Record<string, string>>('KEEL_SECRETS');

/** Returns the deployment's environment variables together with its secrets. */
export function readVariables(): Record<string, string | undefined> {
  return { ...process.env, ...SECRETS.value() };
}
