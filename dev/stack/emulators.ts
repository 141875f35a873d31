import { existsSync } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { stripVTControlCharacters } from 'node:util';
import { execa } from 'execa';
import { LOOPBACK_HOST, PROJECT_ID, type Addresses } from '../addresses';
import { addCleanup, exitAfterCleanup, isExiting } from './cleanup';
import { ROOT_DIRECTORY } from './paths';

export interface EmulatorOptions {
  stackDirectory: string;
  /** Interface for the Auth and Functions emulators. Firestore stays on loopback. */
  listenHost: string;
  ports: Addresses['ports'];
  /** Directory that keeps Auth and Firestore data between runs. */
  dataDirectory?: string;
}

/** The emulator forwards a function's structured log entries with this prefix. */
const FUNCTION_LOG_PATTERN = /^>.*"severity":"(WARNING|ERROR)"/;

/** Starts the Auth, Firestore and Functions emulators, and points this process at them. */
export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { stackDirectory, ports, dataDirectory } = options;
  await writeFirebaseConfig(options);
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  });

  const cliArguments = ['emulators:start', '--only=auth,firestore,functions'];
  cliArguments.push(`--project=${PROJECT_ID}`);
  if (dataDirectory) cliArguments.push(`--export-on-exit=${dataDirectory}`);
  if (dataDirectory && existsSync(dataDirectory)) cliArguments.push(`--import=${dataDirectory}`);
  // Detached, so that Ctrl-C reaches it once, from the cleanup: a second signal aborts its export.
  const emulators = execa('firebase', cliArguments, {
    cwd: stackDirectory,
    detached: true,
    all: true,
    buffer: false,
    reject: false,
    stdin: 'ignore',
  });
  addCleanup(async () => {
    emulators.kill('SIGINT');
    await emulators;
  });
  void emulators.then(() => {
    if (isExiting()) return;
    console.error(`The emulators stopped. See ${path.join(stackDirectory, 'firebase-debug.log')}.`);
    void exitAfterCleanup(1);
  });

  await new Promise<void>((resolve) => {
    createInterface(emulators.all as Readable).on('line', (coloredLine) => {
      const line = stripVTControlCharacters(coloredLine);
      if (FUNCTION_LOG_PATTERN.test(line) || /^(Error|⬢ +functions)/.test(line)) {
        console.error(line);
      }
      if (line.includes('All emulators ready')) resolve();
    });
  });
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
}

async function writeFirebaseConfig({
  stackDirectory,
  listenHost,
  ports,
}: EmulatorOptions): Promise<void> {
  const host = LOOPBACK_HOST;
  const config = {
    functions: { source: 'functions' },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      auth: { host: listenHost, port: ports.auth },
      functions: { host: listenHost, port: ports.functions },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await mkdir(stackDirectory, { recursive: true });
  await writeFile(path.join(stackDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
  await copyFile(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(stackDirectory, 'firestore.rules'),
  );
}
