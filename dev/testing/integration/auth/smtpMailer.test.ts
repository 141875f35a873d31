import { createSmtpMailer } from '@keel/functions/services/smtpMailer';
import { expect, it, onTestFinished, vi } from 'vitest';
import { LOOPBACK_HOST } from '../../../addresses';
import { startInbox } from '../../../fakes/inbox';

it('sends nothing to a server without TLS by default', async () => {
  const onMail = vi.fn();
  const inbox = await startInbox(0, onMail);
  onTestFinished(inbox.close);
  const mailer = createSmtpMailer({
    host: LOOPBACK_HOST,
    port: inbox.smtpPort,
    from: 'a@example.com',
  });

  const result = mailer.send({ to: 'b@example.com', subject: 'Code', text: '123456' });

  await expect(result).rejects.toMatchObject({ code: 'ETLS' });
  expect(onMail).not.toHaveBeenCalled();
});
