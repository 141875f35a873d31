import type { AccountResource } from '../session/accountResource';

// SCAFFOLD
export const reminderResource: AccountResource = { async start() {}, stop() {} };
