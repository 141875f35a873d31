import { deriveId } from '@keel/core';
import { addHours } from 'date-fns';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { getServerCollection } from '../database/collections';
import { processDocuments } from '../database/processDocuments';
import type { Services } from '../services/services';

const APPLE_PROVIDER_ID = 'apple.com';
const SIGN_IN_DEADLINE_HOURS = 1;

/** Kept only because Apple requires an app to revoke it when the account is deleted. */
interface AppleToken {
  appleUserId: string;
  refreshToken: string;
  /** The token is stored before its sign-in ends. Null once an Auth user is known to own it. */
  signInDeadlineAt: string | null;
}

export async function storeAppleToken(services: Services, code: string): Promise<void> {
  const token = await services.oauthClient.exchangeAppleCode(code);
  const signInDeadlineAt = addHours(services.clock.now(), SIGN_IN_DEADLINE_HOURS).toISOString();
  await getTokenReference(services, token.appleUserId).set({ ...token, signInDeadlineAt });
}

/** Revokes and deletes the user's Apple token, if any. Call it before deleting the Auth user. */
export async function revokeAppleToken(services: Services, userId: string): Promise<void> {
  const [authUser] = (await services.auth.getUsers([{ uid: userId }])).users;
  const identity = authUser?.providerData.find(
    ({ providerId }) => providerId === APPLE_PROVIDER_ID,
  );
  if (!identity) return;
  const reference = getTokenReference(services, identity.uid);
  const token = (await reference.get()).data();
  if (!token) return;
  await services.oauthClient.revokeAppleToken(token.refreshToken);
  await reference.delete();
}

/** Deletes the tokens whose sign-in never reached Firebase, which no account deletion would find. */
export function deleteAbandonedAppleTokens(services: Services): Promise<void> {
  const now = services.clock.now().toISOString();
  const dueTokens = getTokenCollection(services).where('signInDeadlineAt', '<=', now);
  return processDocuments(services, dueTokens, async (document) => {
    const identity = { providerId: APPLE_PROVIDER_ID, providerUid: document.data().appleUserId };
    const { users } = await services.auth.getUsers([identity]);
    // The precondition keeps a token that a new sign-in has stored since the query.
    const precondition = { lastUpdateTime: document.updateTime };
    if (users.length === 0) await document.ref.delete(precondition);
    else await document.ref.update({ signInDeadlineAt: null }, precondition);
  });
}

function getTokenCollection({ firestore }: Services): CollectionReference<AppleToken> {
  return getServerCollection(firestore, 'appleTokens');
}

function getTokenReference(services: Services, appleUserId: string): DocumentReference<AppleToken> {
  return getTokenCollection(services).doc(deriveId(appleUserId));
}
