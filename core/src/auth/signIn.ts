import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_DELAY_SEC = 30;

/** API path that Apple and Google redirect to, because both require an HTTPS address. */
export const OAUTH_CALLBACK_PATH = '/auth/callback';

/** The only address that `OAUTH_CALLBACK_PATH` redirects to. */
export const OAUTH_RETURN_URL = 'keel://oauth';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .max(MAX_EMAIL_LENGTH, `An email address can have up to ${MAX_EMAIL_LENGTH} characters.`)
  .regex(z.regexes.html5Email, 'Enter an address like name@example.com.')
  .regex(/@.+\..+/, 'Enter an address like name@example.com.');

/** Returns the digits of typed or pasted `text`, with full-width digits converted to ASCII. */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string()
  .overwrite(extractCodeDigits)
  .length(SIGN_IN_CODE_LENGTH, `Enter all ${SIGN_IN_CODE_LENGTH} digits.`);
