import type { AccountResource } from '../../session/accountResource';

// SCAFFOLD
export const goalResource: AccountResource = { async start() {}, stop() {} };
