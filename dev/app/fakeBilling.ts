// SCAFFOLD
export const fakeBilling = {};
