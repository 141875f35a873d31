import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@keel/functions/services/mailer';
import axios from 'axios';
import { Router } from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../addresses';

export interface Inbox {
  smtpPort: number;
  /** HTTP interface that `createInboxClient` calls. */
  router: Router;
  close(): Promise<void>;
}

export interface InboxClient {
  /** Returns the mails delivered to `address`, oldest first. */
  listMails(address: string): Promise<Mail[]>;
  setRejecting(address: string, isRejecting: boolean): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps mail in memory and forwards none. */
export async function startInbox(port: number, onMail?: (mail: Mail) => void): Promise<Inbox> {
  const mails: Mail[] = [];
  const rejectedAddresses = new Set<string>();

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    onRcptTo: ({ address }, _session, callback) =>
      callback(rejectedAddresses.has(address) ? new Error('Mailbox unavailable') : null),
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((bytes) => PostalMime.parse(bytes))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) {
            const mail = { to: address, subject, text };
            mails.push(mail);
            onMail?.(mail);
          }
          callback();
        }, callback);
    },
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  const router = Router()
    .get('/:address', (request, response) => {
      response.json(mails.filter(({ to }) => to === request.params.address));
    })
    .put('/:address/rejection', (request, response) => {
      rejectedAddresses.add(request.params.address);
      response.end();
    })
    .delete('/:address/rejection', (request, response) => {
      rejectedAddresses.delete(request.params.address);
      response.end();
    });

  return {
    smtpPort: (server.server.address() as AddressInfo).port,
    router,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

export function createInboxClient(fakesUrl: string): InboxClient {
  const getUrl = (address: string): string => `${fakesUrl}/inbox/${encodeURIComponent(address)}`;
  return {
    listMails: async (address) => (await axios.get<Mail[]>(getUrl(address))).data,
    async setRejecting(address, isRejecting) {
      await axios(`${getUrl(address)}/rejection`, { method: isRejecting ? 'PUT' : 'DELETE' });
    },
  };
}
