// SCAFFOLD
export const FakeCheckout = (): null => null;
