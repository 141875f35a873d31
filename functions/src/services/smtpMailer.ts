import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const IMPLICIT_TLS_PORT = 465;

/** The user waits for a sign-in code's response; nodemailer's defaults are up to 10 minutes. */
const SMTP_TIMEOUT_MS = 8_000;

export interface SmtpOptions {
  host: string;
  port: number;
  from: string;
  credentials?: { user: string; password: string };
  /** Refuses a server that offers no TLS. Defaults to true. */
  requireTls?: boolean;
}

export function createSmtpMailer({
  host,
  port,
  from,
  credentials,
  requireTls = true,
}: SmtpOptions): Mailer {
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: requireTls,
    auth: credentials && { user: credentials.user, pass: credentials.password },
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      // As a string, `to` would be parsed as a list of recipients.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
