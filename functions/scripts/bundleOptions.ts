import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import packageManifest from '../package.json';

const { '@keel/core': _core, ...runtimeDependencies } = packageManifest.dependencies;

/** Bundles `entryPoint` with `@keel/core` and the operator's files inlined. */
export function getBundleOptions(entryPoint: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(runtimeDependencies),
    sourcemap: true,
    logLevel: 'warning',
  };
}

/** Writes the `package.json` that lets `outputDirectory` install outside the workspace. */
export async function writeBundleManifest(
  outputDirectory: string,
  nodeVersion: string,
): Promise<void> {
  const manifest = {
    name: 'keel-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: nodeVersion },
    dependencies: runtimeDependencies,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
