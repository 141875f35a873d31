import path from 'node:path';
import { accountEndpoints } from '@keel/core';
import { runMaintenance } from '@keel/functions/jobs/runMaintenance';
import { getBundleOptions, writeBundleManifest } from '@keel/functions/scripts/bundleOptions';
import type { Mail } from '@keel/functions/services/mailer';
import type { Services } from '@keel/functions/services/services';
import { range } from 'es-toolkit';
import { context } from 'esbuild';
import { getAddresses, LOOPBACK_HOST } from '../addresses';
import { startFakes } from '../fakes/startFakes';
import { ApiClient } from '../functions/apiClient';
import { createStackServices, type StackSettings } from '../functions/stackServices';
import { addCleanup } from './cleanup';
import { startEmulators } from './emulators';
import { DEV_DIRECTORY, getStackDirectory } from './paths';
import { checkPortsAreFree, checkPrerequisites } from './prerequisites';

const MAINTENANCE_INTERVAL_MS = 10_000;

interface BackendOptions {
  stackName: string;
  settings: StackSettings;
  dataDirectory?: string;
  /** Rebuilds the functions on edits and paces the fake model. */
  isInteractive?: boolean;
  onMail?: (mail: Mail) => void;
}

/** Starts the fakes, the emulators with the dev entry of the functions, and the maintenance timer. */
export async function startBackend(options: BackendOptions): Promise<Services> {
  const { stackName, settings, dataDirectory, isInteractive = false, onMail } = options;
  const { ports } = getAddresses(LOOPBACK_HOST, settings.portOffset);
  const listenHost = settings.publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  const stackDirectory = getStackDirectory(stackName);
  await checkPrerequisites();
  await checkPortsAreFree(listenHost, ports);

  const fakes = await startFakes({
    host: listenHost,
    port: ports.fakes,
    smtpPort: ports.smtp,
    isModelPaced: isInteractive,
    onMail,
  });
  addCleanup(() => fakes.close());

  await bundleFunctions(path.join(stackDirectory, 'functions'), isInteractive);
  process.env.KEEL_STACK = JSON.stringify(settings);
  await startEmulators({ stackDirectory, listenHost, ports, dataDirectory });

  const services = createStackServices(settings);
  const timer = setInterval(() => void runMaintenance(services), MAINTENANCE_INTERVAL_MS);
  addCleanup(() => clearInterval(timer));
  return services;
}

/** The emulator starts a process for each concurrent request, which takes seconds. */
export async function warmUpApi(apiUrl: string, processCount: number): Promise<void> {
  const client = new ApiClient(apiUrl);
  await Promise.all(range(processCount).map(() => client.call(accountEndpoints.getAppConfig, {})));
}

async function bundleFunctions(outputDirectory: string, shouldWatch: boolean): Promise<void> {
  const entryPoint = path.join(DEV_DIRECTORY, 'functions/index.ts');
  const bundleOptions = getBundleOptions(entryPoint, outputDirectory);
  const bundler = await context({
    ...bundleOptions,
    external: [...(bundleOptions.external ?? []), 'axios'],
  });
  await writeBundleManifest(outputDirectory, process.versions.node.replace(/\..*/, ''));
  await bundler.rebuild();
  if (shouldWatch) await bundler.watch();
  else await bundler.dispose();
}
