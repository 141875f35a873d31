import { createApi } from '@keel/functions/http/createApi';
import type { Services } from '@keel/functions/services/services';
import express, { type Express } from 'express';

/** Mounts the API on plain Express, behind the body parsing of the Cloud Functions runtime. */
export function createApiServer(services: Services): Express {
  const parserOptions = {
    limit: '32mb',
    verify: (request: object, _response: object, rawBody: Buffer) =>
      void Object.assign(request, { rawBody }),
  };
  return express()
    .use(express.json(parserOptions))
    .use(express.text(parserOptions))
    .use(express.urlencoded({ ...parserOptions, extended: true }))
    .use(express.raw({ ...parserOptions, type: '*/*' }))
    .use(createApi(services));
}
