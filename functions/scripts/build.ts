import path from 'node:path';
import { build } from 'esbuild';
import { getBundleOptions, writeBundleManifest } from './bundleOptions';

const DEPLOYED_NODE_VERSION = '22';

async function buildFunctions(): Promise<void> {
  // Each module validates its files under config/ when it loads.
  await import('../src/config/creditCosts');
  await import('../src/config/personas');
  await import('../src/config/templates');

  const outputDirectory = path.resolve('dist');
  await build(getBundleOptions('src/index.ts', outputDirectory));
  await writeBundleManifest(outputDirectory, DEPLOYED_NODE_VERSION);
}

buildFunctions().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
