import type { DocumentReference } from 'firebase-admin/firestore';
import { getServerCollection } from '../database/collections';
import type { Services } from '../services/services';
import { createKeyedHash } from './keyedHash';

/** Kept only because Apple requires an app to revoke it when the account is deleted. */
interface AppleToken {
  refreshToken: string;
}

export async function storeAppleToken(services: Services, code: string): Promise<void> {
  const { appleUserId, refreshToken } = await services.oauthClient.exchangeAppleCode(code);
  await getTokenReference(services, appleUserId).set({ refreshToken });
}

/** Revokes and deletes the user's Apple token, if any. Call it before deleting the Auth user. */
export async function revokeAppleToken(services: Services, userId: string): Promise<void> {
  const [authUser] = (await services.auth.getUsers([{ uid: userId }])).users;
  const appleIdentity = authUser?.providerData.find(({ providerId }) => providerId === 'apple.com');
  if (!appleIdentity) return;
  const reference = getTokenReference(services, appleIdentity.uid);
  const token = (await reference.get()).data();
  if (!token) return;
  await services.oauthClient.revokeAppleToken(token.refreshToken);
  await reference.delete();
}

function getTokenReference(services: Services, appleUserId: string): DocumentReference<AppleToken> {
  const tokens = getServerCollection<AppleToken>(services.firestore, 'appleTokens');
  return tokens.doc(createKeyedHash(services, appleUserId));
}
