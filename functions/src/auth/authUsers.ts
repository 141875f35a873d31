import type { UserRecord } from 'firebase-admin/auth';
import type { Services } from '../services/services';

/** Returns the Auth user of `email`, which the caller has verified, and creates it if needed. */
export async function getOrCreateAuthUser({ auth }: Services, email: string): Promise<UserRecord> {
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  if (existingUser?.emailVerified) return existingUser;
  // Anyone can register an address that they do not own. A new uid discards that registrant's
  // password, linked providers and unexpired ID tokens together.
  if (existingUser) await auth.deleteUser(existingUser.uid);
  return auth.createUser({ email, emailVerified: true });
}
