import { defineJsonSecret } from 'firebase-functions/params';

/**
 * JSON object of every secret variable. Firebase refuses to deploy while a declared secret is
 * absent, so one parameter per variable would make the optional ones mandatory.
 */
export const SECRETS = defineJsonSecret<Record<string, string>>('KEEL_SECRETS');

/** Returns the deployment's environment variables together with its secrets. */
export function readVariables(): Record<string, string | undefined> {
  try {
    return { ...process.env, ...SECRETS.value() };
  } catch {
    // The original error is logged with its message, which quotes the text near a syntax error.
    throw new Error(`Invalid configuration: secret ${SECRETS.name} is missing or is not JSON`);
  }
}
