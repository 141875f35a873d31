import path from 'node:path';
import { execa } from 'execa';
import express from 'express';
import { listen } from '../listen';
import { addCleanup } from './cleanup';
import { DEV_DIRECTORY, getStackDirectory } from './paths';

/** Without these the Expo CLI contacts Expo's servers and may ask for an account. */
export const EXPO_VARIABLES = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Exports the minified browser preview of the dev entry, and returns its directory. */
export async function exportPreview(stackName: string): Promise<string> {
  const outputDirectory = path.join(getStackDirectory(stackName), 'preview');
  await execa('expo', ['export', '--platform=web', `--output-dir=${outputDirectory}`], {
    cwd: DEV_DIRECTORY,
    env: EXPO_VARIABLES,
    preferLocal: true,
    stderr: 'inherit',
  });
  return outputDirectory;
}

export async function servePreview(directory: string, port: number): Promise<void> {
  const app = express()
    .use(express.static(directory, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: directory }));
  const server = await listen(app, { port });
  addCleanup(() => server.close());
}
