import { existsSync, readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs, parseEnv } from 'node:util';
import type { Mail } from '@keel/functions/services/mailer';
import { pickBy } from 'es-toolkit';
import { execa } from 'execa';
import { getAddresses, LOOPBACK_HOST } from '../addresses';
import { SEED_EMAIL, seedAccount } from '../seed/seedAccount';
import { startBackend, warmUpApi } from '../stack/backend';
import { addCleanup, runCommand } from '../stack/cleanup';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';
import { EXPO_VARIABLES } from '../stack/preview';

/** The app sends about this many requests at its start. */
const API_PROCESS_COUNT = 4;

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network: no interface has an IPv4 address.');
  return lanInterface.address;
}

function readModelVariables(): Record<string, string | undefined> {
  const envPath = path.join(ROOT_DIRECTORY, '.env');
  const variables = existsSync(envPath) ? parseEnv(readFileSync(envPath, 'utf8')) : {};
  return pickBy(variables, (value, name) => Boolean(value) && String(name).startsWith('MODEL_'));
}

function printMail({ to, subject, text }: Mail): void {
  const links = text.match(/https?:\/\/\S+/g) ?? [];
  console.log([`Mail to ${to}: ${subject}`, ...links].join('\n  '));
}

runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' }, host: { type: 'string' } } });
  const publicHost = values.host ?? (values.lan ? findLanAddress() : LOOPBACK_HOST);
  const { appUrl, ports } = getAddresses(publicHost, 0);
  const modelVariables = readModelVariables();

  console.log('Starting the emulators…');
  await startBackend({
    stackName: 'development',
    settings: { publicHost, portOffset: 0, modelVariables },
    dataDirectory: path.join(DEV_DIRECTORY, '.data'),
    isInteractive: true,
    onMail: printMail,
  });
  await Promise.all([
    seedAccount(SEED_EMAIL, Intl.DateTimeFormat().resolvedOptions().timeZone),
    warmUpApi(getAddresses(LOOPBACK_HOST, 0).apiUrl, API_PROCESS_COUNT),
  ]);

  console.log(`
Keel is running.
  Preview     ${appUrl}
  Test login  ${SEED_EMAIL} (Continue with email; the code is printed here)
  Model       ${modelVariables.MODEL_BASE_URL ?? 'a fake, with canned replies (see .env.example)'}
Press Ctrl-C to stop.
`);

  const hostMode = publicHost === LOOPBACK_HOST ? '--localhost' : '--lan';
  const expo = execa('expo', ['start', '--dev-client', hostMode, `--port=${ports.app}`], {
    cwd: DEV_DIRECTORY,
    env: { ...EXPO_VARIABLES, REACT_NATIVE_PACKAGER_HOSTNAME: publicHost },
    preferLocal: true,
    stdio: 'inherit',
  });
  addCleanup(() => expo.kill('SIGINT'));
  await expo;
});
