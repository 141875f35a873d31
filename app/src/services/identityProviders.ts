// SCAFFOLD
export type IdentityProviders = object;
