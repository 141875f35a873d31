export interface Gate {
  isOpen: boolean;
  opened: Promise<void>;
  open(): void;
}

/** Creates a one-shot signal on which a fake holds a response until a test releases it. */
export function createGate(): Gate {
  let resolve: () => void;
  const gate: Gate = {
    isOpen: false,
    opened: new Promise((resolveOpened) => (resolve = resolveOpened)),
    open() {
      gate.isOpen = true;
      resolve();
    },
  };
  return gate;
}
