import { accountEndpoints } from '@keel/core';
import { noop } from 'es-toolkit/function/noop';
import { Mutex } from 'es-toolkit/promise/mutex';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { signOut as signOutOfFirebase, type Auth } from 'firebase/auth';
import { userQuery } from '../api/account';
import { abortAccountRequests } from '../api/cancellation';
import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import { getServices } from '../services/services';
import { accountStorage } from '../storage/accountStorage';
import { getUnsyncedEditCount } from '../stores/goals/goalStore';
import { useSessionStore } from '../stores/sessionStore';
import { ACCOUNT_RESOURCES } from './accountResources';
import { readStoredSession, removeStoredSession, writeStoredSession } from './storedSession';
import { getDeviceTimeZone } from './timeZone';
import { watchAccount } from './watchAccount';

const transitionMutex = new Mutex();
let stopWatchingAccount: (() => void) | undefined;

/** Opens the stored session, if any, from the phone's storage alone. */
export function restoreSession(): Promise<void> {
  return runTransition(async () => {
    if (useSessionStore.getState().status !== 'restoring') return;
    const storedSession = await readStoredSession();
    if (storedSession?.isSignedIn) {
      await startResources(storedSession.userId);
      useSessionStore.setState({ status: 'signedIn' });
    } else {
      // Completes a sign-out that the system interrupted.
      if (!storedSession) await accountStorage.clear();
      useSessionStore.setState({ status: 'signedOut' });
    }
  });
}

/** Runs `authenticate`, creates the User if needed and opens its session. A failure changes nothing. */
export function signIn(authenticate: (auth: Auth) => Promise<unknown>): Promise<void> {
  return runTransition(async () => {
    if (useSessionStore.getState().status === 'signedIn') return;
    const { auth } = getServices();
    try {
      await authenticate(auth);
      const timeZone = getDeviceTimeZone();
      const { user, isNew } = await callApi(accountEndpoints.createUser, { timeZone });
      if ((await readStoredSession())?.userId !== user.authId) await accountStorage.clear();
      await writeStoredSession({ userId: user.authId, isSignedIn: true });
      // A response that arrived after the last sign-out may have cached that account's data.
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'appConfig' });
      queryClient.setQueryData(userQuery.queryKey, user);
      await startResources(user.authId);
      useSessionStore.setState({ status: 'signedIn', isGoalSetupPending: isNew });
    } catch (error) {
      await signOutOfFirebase(auth);
      throw error;
    }
  });
}

/** Ends the session and removes the account's cache, unsynced edits and reminders from the phone. */
export function signOut(): Promise<void> {
  return runTransition(() => endSession(eraseAccount));
}

/** Firebase Auth also drops a user when its server fails at launch, so unsynced edits are kept. */
function suspendSession(userId: string): Promise<void> {
  // If the write fails, the next launch finds no Firebase user and suspends the session again.
  const keepAccount = (): Promise<void> =>
    writeStoredSession({ userId, isSignedIn: false }).catch(noop);
  return runTransition(() => endSession(getUnsyncedEditCount() > 0 ? keepAccount : eraseAccount));
}

/** Only removes entries, which also works when the storage is full. */
async function eraseAccount(): Promise<void> {
  await removeStoredSession();
  await accountStorage.clear();
}

async function startResources(userId: string): Promise<void> {
  try {
    for (const resource of ACCOUNT_RESOURCES) await resource.start();
  } catch (error) {
    await stopResources();
    throw error;
  }
  stopWatchingAccount = watchAccount(userId, {
    onDeleted: () => void signOut(),
    onCredentialsLost: () => void suspendSession(userId),
  });
}

/** One resource's failure must not keep the others, or the account's data, on the phone. */
async function stopResources(): Promise<void> {
  for (const resource of ACCOUNT_RESOURCES.toReversed()) {
    await attemptAsync(async () => resource.stop());
  }
}

async function endSession(updateStorage: () => Promise<void>): Promise<void> {
  if (useSessionStore.getState().status !== 'signedIn') return;
  stopWatchingAccount?.();
  abortAccountRequests();
  useSessionStore.setState({ status: 'signedOut', isGoalSetupPending: false });
  await stopResources();
  try {
    await updateStorage();
  } finally {
    await signOutOfFirebase(getServices().auth);
  }
}

/** Runs one change of the session at a time, so that a sign-in never overlaps a sign-out's cleanup. */
async function runTransition(transition: () => Promise<void>): Promise<void> {
  await transitionMutex.acquire();
  try {
    await transition();
  } finally {
    transitionMutex.release();
  }
}
