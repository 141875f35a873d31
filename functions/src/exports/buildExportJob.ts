import { randomBytes } from 'node:crypto';
import { EXPORT_LIFETIME_DAYS, type ExportJob, type User } from '@keel/core';
import { getUserReference } from '../database/collections';
import type { JobHandler } from '../jobs/job';
import { describeError } from '../services/describeError';
import type { Services } from '../services/services';
import { buildExportFile } from './buildExportFile';
import { buildDownloadUrl, hashToken } from './downloadRoute';
import { calculateExportExpiry } from './exportJobs';
import { getExportFileKey, getExportJobCollection, getExportStatus } from './records';

const MAX_ATTEMPTS = 3;

export const buildExportJob: JobHandler = {
  maxAttempts: MAX_ATTEMPTS,

  async run(services, { userId, recordId, attemptCount }) {
    const reference = getExportJobCollection(services.firestore, userId).doc(recordId);
    const exportJob = (await reference.get()).data();
    const user = (await getUserReference(services.firestore, userId).get()).data();
    if (!exportJob || !user || user.deletedAt) return;

    if (getExportStatus(exportJob, services.clock.now()) !== 'queued') {
      // An earlier attempt ended before it sent the link, whose token is not stored.
      if (exportJob.emailStatus === 'pending') await reference.update({ emailStatus: 'failed' });
      return;
    }

    const downloadUrl = await storeExport(services, user, recordId).catch(async (error) => {
      if (attemptCount >= MAX_ATTEMPTS) await reference.update({ status: 'failed' });
      throw error;
    });
    await reference.update({ emailStatus: await sendExportMail(services, user, downloadUrl) });
  },
};

/** Stores the file, marks the job `ready` and returns the download address. */
async function storeExport(services: Services, user: User, exportId: string): Promise<string> {
  const { firestore, clock, mediaStore } = services;
  const userId = user.authId;
  const token = randomBytes(32).toString('base64url');
  const downloadUrl = buildDownloadUrl(services, { userId, exportId, token });
  const expiresAt = calculateExportExpiry(clock.now());
  const fileKey = getExportFileKey(userId, exportId);

  const content = await buildExportFile(firestore, {
    user,
    downloadUrl,
    exportedAt: clock.now().toISOString(),
    linksExpireAt: expiresAt,
  });
  await mediaStore.put(fileKey, Buffer.from(content), 'application/json');
  await getExportJobCollection(firestore, userId)
    .doc(exportId)
    .update({ status: 'ready', fileKey, tokenHash: hashToken(token), expiresAt });
  return downloadUrl;
}

async function sendExportMail(
  { mailer, logger }: Services,
  user: User,
  downloadUrl: string,
): Promise<ExportJob['emailStatus']> {
  try {
    await mailer.send({
      to: user.email,
      subject: 'Your Keel export is ready',
      text: [
        'Download your chats, goals, tasks and everything else you keep in Keel:',
        downloadUrl,
        `The link works for ${EXPORT_LIFETIME_DAYS} days. Anyone who has it can open your data, so keep it to yourself.`,
      ].join('\n\n'),
    });
    return 'sent';
  } catch (error) {
    logger.error('Sending an export link failed', describeError(error));
    return 'failed';
  }
}
