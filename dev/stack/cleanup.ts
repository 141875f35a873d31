type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let exitPromise: Promise<never> | undefined;

/** Registers `cleanup` to run before the process exits, in reverse order of registration. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export function exitAfterCleanup(exitCode: number): Promise<never> {
  exitPromise ??= runCleanups().then(() => process.exit(exitCode));
  return exitPromise;
}

export function isExiting(): boolean {
  return exitPromise !== undefined;
}

/** Runs a command's `main`, and cleans up on completion, failure or a termination signal. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitAfterCleanup(130));
  }
  main().then(
    () => exitAfterCleanup(0),
    (error: Error & { shortMessage?: string }) => {
      if (!isExiting()) console.error(error.shortMessage ?? error.message);
      return exitAfterCleanup(1);
    },
  );
}

async function runCleanups(): Promise<void> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(console.error);
  }
}
