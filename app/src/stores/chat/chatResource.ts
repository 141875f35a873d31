import type { AccountResource } from '../../session/accountResource';

// SCAFFOLD
export const chatResource: AccountResource = { async start() {}, stop() {} };
