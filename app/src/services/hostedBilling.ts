// SCAFFOLD
export const hostedBilling = {};
