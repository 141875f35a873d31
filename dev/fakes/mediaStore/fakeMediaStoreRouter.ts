import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { MEDIA_URL_LIFETIME_MS } from '@keel/functions/services/mediaStore';
import cors from 'cors';
import { remove } from 'es-toolkit';
import express, { type Request, type RequestHandler, type Response, type Router } from 'express';
import { createGate, type Gate } from '../createGate';
import type { StoreFault, StoreOperation } from './faults';

interface StoredFile {
  bytes: Buffer;
  mimeType: string;
}

type ActiveFault = StoreFault & { reached: Gate; cleared: Gate };

/** In-memory object storage. Mount it at `/media`, ahead of any body parser. */
export function createFakeMediaStoreRouter(): Router {
  const files = new Map<string, StoredFile>();
  const links = new Map<string, { key: string; expiresAt: number }>();
  const faults: ActiveFault[] = [];
  const listKeys = (prefix: string) => [...files.keys()].filter((key) => key.startsWith(prefix));

  /** `apply` returns the response body, or undefined when the key does not exist. */
  function handleOperation(
    operation: StoreOperation,
    apply: (key: string, request: Request) => Buffer | string | undefined,
  ): RequestHandler {
    return async (request, response) => {
      const key = String(request.query.key);
      const fault = faults.findLast(
        ({ prefix, operations }) =>
          key.startsWith(prefix) && (operations?.includes(operation) ?? true),
      );
      fault?.reached.open();
      if (fault?.delayMs) await delay(fault.delayMs);
      if (fault?.hold) await fault.cleared.opened;
      const body = !fault?.fail || fault.isApplied ? apply(key, request) : undefined;
      if (fault?.fail) response.sendStatus(503);
      else if (body === undefined) response.sendStatus(404);
      else response.send(body);
    };
  }

  const router = express.Router();
  router.put(
    '/object',
    express.raw({ type: () => true, limit: '512mb' }),
    handleOperation('put', (key, request) => {
      const bytes = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
      files.set(key, { bytes, mimeType: request.get('Content-Type') ?? '' });
      return '';
    }),
  );
  router.get(
    '/object',
    handleOperation('get', (key) => files.get(key)?.bytes),
  );
  router.delete(
    '/object',
    handleOperation('delete', (key) => {
      files.delete(key);
      return '';
    }),
  );
  router.delete(
    '/prefix',
    handleOperation('delete', (prefix) => {
      for (const key of listKeys(prefix)) files.delete(key);
      return '';
    }),
  );
  router.post(
    '/link',
    handleOperation('getUrl', (key) => {
      const token = randomUUID();
      links.set(token, { key, expiresAt: Date.now() + MEDIA_URL_LIFETIME_MS });
      return token;
    }),
  );
  router.use('/files', cors());
  router.get('/files/:token', (request, response) => {
    const link = links.get(request.params.token);
    const file = link && files.get(link.key);
    // Cloud Storage answers 400 to an expired signature.
    if (!link || link.expiresAt <= Date.now()) response.sendStatus(400);
    else if (!file) response.sendStatus(404);
    else sendFile(request, response, file);
  });

  const commands: Record<string, (body: StoreFault) => unknown> = {
    'add-fault': (fault) => faults.push({ ...fault, reached: createGate(), cleared: createGate() }),
    'wait-for-fault': ({ prefix }) =>
      faults.findLast((fault) => fault.prefix === prefix)?.reached.opened,
    'clear-faults': ({ prefix }) => {
      for (const { cleared } of remove(faults, (fault) => fault.prefix === prefix)) cleared.open();
    },
    'list-keys': ({ prefix }) => listKeys(prefix),
    'expire-links': ({ prefix }) => {
      for (const link of links.values()) if (link.key.startsWith(prefix)) link.expiresAt = 0;
    },
  };
  for (const [name, runCommand] of Object.entries(commands)) {
    router.post(`/control/${name}`, express.json(), async (request, response) => {
      response.json((await runCommand(request.body as StoreFault)) ?? null);
    });
  }
  return router;
}

/** Serves byte ranges, without which players cannot seek and iOS does not play at all. */
function sendFile(request: Request, response: Response, { bytes, mimeType }: StoredFile): void {
  response.type(mimeType).set({ 'Accept-Ranges': 'bytes', 'Cache-Control': 'private, no-store' });
  const ranges = request.range(bytes.length);
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  if (ranges === -1) {
    response.status(416).set('Content-Range', `bytes */${bytes.length}`).end();
  } else if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${bytes.length}`);
    response.send(bytes.subarray(range.start, range.end + 1));
  } else {
    response.send(bytes);
  }
}
