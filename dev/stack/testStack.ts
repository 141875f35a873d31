import type { Services } from '@keel/functions/services/services';
import { getAddresses, LOOPBACK_HOST, type Addresses } from '../addresses';
import { startBackend, warmUpApi } from './backend';
import { exportPreview, servePreview } from './preview';

/** Keeps tests, screenshots and benchmarks clear of a running `npm run dev`. */
const DEFAULT_PORT_OFFSET = 10_000;

/** Enough for two pages that start at the same time. */
const API_PROCESS_COUNT = 10;

const portOffset = Number(process.env.KEEL_PORT_OFFSET ?? DEFAULT_PORT_OFFSET);
const stackName = `test-${portOffset}`;

export const TEST_ADDRESSES: Addresses = getAddresses(LOOPBACK_HOST, portOffset);

/** Starts a backend with the fake model and no stored data. */
export function startTestBackend(): Promise<Services> {
  process.env.KEEL_PORT_OFFSET = String(portOffset);
  const settings = { publicHost: LOOPBACK_HOST, portOffset, modelVariables: {} };
  return startBackend({ stackName, settings });
}

export async function startTestPreview(): Promise<void> {
  await servePreview(await exportPreview(stackName), TEST_ADDRESSES.ports.app);
  await warmUpApi(TEST_ADDRESSES.apiUrl, API_PROCESS_COUNT);
}
