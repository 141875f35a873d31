import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { addMinutes } from 'date-fns';
import type { SignedInClient } from '../../functions/accounts';
import { ApiClient } from '../../functions/apiClient';
import { startHeldReply } from '../integration/chat/chatFixtures';
import type { TestServer } from '../testServer';

const ENTRY_PATH = fileURLToPath(new URL('apiProcess.ts', import.meta.url));

/** Starts a second API process, and kills it once it has streamed the first text of a reply. */
export async function killProcessMidReply(
  server: TestServer,
  { idToken }: SignedInClient,
): Promise<void> {
  const { firestoreProjectId, fakesUrl, clock } = server;
  // Parallel operations advance the test's clock, which must not expire the lease before the kill.
  const processTime = addMinutes(clock.now(), 1).toISOString();
  const subprocess = fork(ENTRY_PATH, [firestoreProjectId, fakesUrl, processTime], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(subprocess, 'exit');
  try {
    const [apiUrl] = await Promise.race([once(subprocess, 'message'), exit]);
    if (typeof apiUrl !== 'string') throw new Error(`The API process exited with code ${apiUrl}`);
    const { disconnect } = await startHeldReply(server, new ApiClient(apiUrl, idToken));
    disconnect();
  } finally {
    subprocess.kill('SIGKILL');
    await exit;
  }
}
