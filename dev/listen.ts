import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from './addresses';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Starts an HTTP server. The default `port`, 0, takes a free one. */
export async function listen(
  listener: RequestListener,
  { host = LOOPBACK_HOST, port = 0 } = {},
): Promise<RunningServer> {
  // Clients close idle connections first; a server that does races with their next request.
  const server = createServer({ keepAliveTimeout: 120_000 }, listener).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
