import { errorResponseSchema } from '@keel/core';
import axios from 'axios';
import { noop } from 'es-toolkit/function/noop';
import { onAuthStateChanged } from 'firebase/auth';
import { getServices } from '../services/services';

interface AccountListeners {
  /** The server reports that the account is deleted or being deleted. */
  onDeleted(): void;
  /** Firebase Auth dropped the user. It keeps them while offline and when an ID token expires. */
  onCredentialsLost(): void;
}

/** Reports the events that end the session of `userId`. Returns the unsubscribe function. */
export function watchAccount(userId: string, listeners: AccountListeners): () => void {
  const { auth } = getServices();
  const unsubscribeFromAuth = onAuthStateChanged(auth, (authUser) => {
    if (authUser?.uid !== userId) listeners.onCredentialsLost();
  });
  const interceptorId = axios.interceptors.response.use((response) => {
    if (response.status === 200) return response;
    const code = errorResponseSchema.safeParse(response.data).data?.error.code;
    // A session starts only after its User exists, so a missing User was deleted.
    if (code === 'account_deleted' || code === 'user_not_created') listeners.onDeleted();
    // The refresh replaces a rejected token, or makes Firebase Auth drop a disabled user.
    if (code === 'unauthenticated') auth.currentUser?.getIdToken(true).catch(noop);
    return response;
  });
  return () => {
    unsubscribeFromAuth();
    axios.interceptors.response.eject(interceptorId);
  };
}
