import { accountEndpoints, ApiError } from '@keel/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { onAuthStateChanged, signOut as signOutOfFirebase, type Auth } from 'firebase/auth';
import { stubEndpoint } from '../../testing/api';
import { buildUser } from '../../testing/records';
import { overrideServices } from '../../testing/services';
import { userQuery } from '../api/account';
import { callApi } from '../api/client';
import { queryClient } from '../api/queryClient';
import { getServices } from '../services/services';
import { accountStorage } from '../storage/accountStorage';
import { getUnsyncedEditCount } from '../stores/goals/goalStore';
import { useSessionStore } from '../stores/sessionStore';
import { ACCOUNT_RESOURCES } from './accountResources';
import { restoreSession, signIn, signOut } from './session';
import { writeStoredSession } from './storedSession';

jest.mock('firebase/auth', () => ({
  onAuthStateChanged: jest.fn(() => () => {}),
  signOut: jest.fn(),
}));
jest.mock('./accountResources', () => ({
  ACCOUNT_RESOURCES: [{ start: jest.fn(), stop: jest.fn() }],
}));
jest.mock('../stores/goals/goalStore', () => ({ getUnsyncedEditCount: jest.fn() }));

const getStatus = () => useSessionStore.getState().status;

function signInAs(authId: string, isNew = false) {
  stubEndpoint(accountEndpoints.createUser, () => ({ user: buildUser({ authId }), isNew }));
  return signIn(async () => {});
}

async function dropFirebaseUser() {
  const listener = jest.mocked(onAuthStateChanged).mock.lastCall?.[1] as (user: null) => void;
  listener(null);
  await waitFor(() => expect(signOutOfFirebase).toHaveBeenCalled());
}

beforeEach(() => {
  useSessionStore.setState(useSessionStore.getInitialState());
  jest.mocked(getUnsyncedEditCount).mockReturnValue(0);
});

afterEach(signOut);

describe('restoreSession', () => {
  it('is signed out without a stored session', async () => {
    await restoreSession();

    expect(getStatus()).toBe('signedOut');
  });

  it('is signed in while Firebase Auth is still initialising', async () => {
    overrideServices({ auth: { authStateReady: () => new Promise(() => {}) } as Auth });
    await writeStoredSession({ userId: 'ana', isSignedIn: true });

    await restoreSession();

    expect(getStatus()).toBe('signedIn');
  });

  it('is signed out when the stored session is corrupt', async () => {
    await AsyncStorage.setItem('session', '{"userId":');

    await restoreSession();

    expect(getStatus()).toBe('signedOut');
  });

  it('clears the storage that an interrupted sign-out has left', async () => {
    await accountStorage.setItem('queries', 'chats');

    await restoreSession();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('stops the resources when one fails to start', async () => {
    await writeStoredSession({ userId: 'ana', isSignedIn: true });
    ACCOUNT_RESOURCES[0].start.mockRejectedValueOnce(new Error('Database is locked'));

    await expect(restoreSession()).rejects.toThrow('Database is locked');

    expect(ACCOUNT_RESOURCES[0].stop).toHaveBeenCalledTimes(1);
  });

  it('starts the resources once when called twice', async () => {
    await writeStoredSession({ userId: 'ana', isSignedIn: true });

    await Promise.all([restoreSession(), restoreSession()]);

    expect(ACCOUNT_RESOURCES[0]?.start).toHaveBeenCalledTimes(1);
  });
});

describe('signIn', () => {
  it.each([true, false])('sets isGoalSetupPending to isNew (%s)', async (isNew) => {
    await signInAs('ana', isNew);

    expect(useSessionStore.getState()).toEqual({ status: 'signedIn', isGoalSetupPending: isNew });
  });

  it('signs out of Firebase when the User cannot be created', async () => {
    await restoreSession();

    await expect(signIn(async () => {})).rejects.toMatchObject({ code: 'network_unreachable' });

    expect(getStatus()).toBe('signedOut');
    expect(signOutOfFirebase).toHaveBeenCalled();
  });

  it("discards the previous account's late responses", async () => {
    queryClient.setQueryData(['memoryItems'], ['private fact']);

    await signInAs('ben');

    expect(queryClient.getQueryData(['memoryItems'])).toBeUndefined();
    expect(queryClient.getQueryData(userQuery.queryKey)?.authId).toBe('ben');
  });
});

describe('a signed-in session', () => {
  beforeEach(async () => {
    await signInAs('ana');
    await accountStorage.setItem('queue', 'edits');
  });

  it('stops the resources and clears the storage on sign-out', async () => {
    await signOut();

    expect(ACCOUNT_RESOURCES[0]?.stop).toHaveBeenCalledTimes(1);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('clears the storage on sign-out when a resource fails to stop', async () => {
    ACCOUNT_RESOURCES[0].stop.mockRejectedValueOnce(new Error('Cache directory is busy'));

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('signs out without a write, which would fail on a full disk', async () => {
    AsyncStorage.multiSet.mockClear();

    await signOut();

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });

  it('rejects a request whose response arrives after sign-out', async () => {
    const getUser = stubEndpoint(accountEndpoints.getUser, async () => {
      await signOut();
      return buildUser();
    });

    await expect(callApi(accountEndpoints.getUser, {})).rejects.toThrow();

    expect(getUser).toHaveBeenCalledTimes(1);
  });

  it.each(['account_deleted', 'user_not_created'] as const)('ends on %s', async (code) => {
    stubEndpoint(accountEndpoints.getUser, () => Promise.reject(new ApiError(code, '')));

    await expect(callApi(accountEndpoints.getUser, {})).rejects.toThrow();

    await waitFor(async () => expect(await accountStorage.getItem('queue')).toBeNull());
    expect(getStatus()).toBe('signedOut');
  });

  it('refreshes a rejected ID token and continues', async () => {
    const getIdToken = jest.spyOn(getServices().auth.currentUser!, 'getIdToken');
    stubEndpoint(accountEndpoints.getUser, () =>
      Promise.reject(new ApiError('unauthenticated', '')),
    );

    await expect(callApi(accountEndpoints.getUser, {})).rejects.toThrow();

    expect(getIdToken).toHaveBeenLastCalledWith(true);
    expect(getStatus()).toBe('signedIn');
  });

  it('ends and clears the storage when Firebase drops the user', async () => {
    await dropFirebaseUser();

    expect(getStatus()).toBe('signedOut');
    expect(await accountStorage.getItem('queue')).toBeNull();
  });

  it.each([
    ['keeps', 'ana', 'edits'],
    ['discards', 'ben', null],
  ])(
    '%s unsynced edits when Firebase drops ana and %s signs in',
    async (_verb, userId, expected) => {
      jest.mocked(getUnsyncedEditCount).mockReturnValue(1);
      await dropFirebaseUser();

      await signInAs(userId);

      expect(await accountStorage.getItem('queue')).toBe(expected);
    },
  );
});
