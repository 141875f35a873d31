import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { $ } from 'execa';
import { runCommand } from '../stack/cleanup';
import { ROOT_DIRECTORY } from '../stack/paths';
import { EXPO_VARIABLES } from '../stack/preview';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Value;
}

/** Throws if the source map of `bundlePath` lists a file under `dev/`. */
async function checkBundleSources(bundlePath: string, sourceRoot: string): Promise<void> {
  const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const devSource = sources.find((source) =>
    path.join(sourceRoot, source).startsWith(path.join(ROOT_DIRECTORY, 'dev/')),
  );
  if (devSource) throw new Error(`${bundlePath} contains ${devSource}`);
}

runCommand(async () => {
  const run = $({ stdio: 'inherit', preferLocal: true, env: EXPO_VARIABLES });

  await run({ cwd: ROOT_DIRECTORY })`npm run build --workspace functions`;
  const functionsDirectory = path.join(ROOT_DIRECTORY, 'functions/dist');
  await checkBundleSources(path.join(functionsDirectory, 'index.js'), functionsDirectory);

  await run({ cwd: APP_DIRECTORY })`expo export --platform=ios --platform=android --source-maps`;
  const exportDirectory = path.join(APP_DIRECTORY, 'dist');
  const metadata = await readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));
  for (const { bundle } of Object.values(metadata.fileMetadata)) {
    await checkBundleSources(path.join(exportDirectory, bundle), ROOT_DIRECTORY);
  }
});
