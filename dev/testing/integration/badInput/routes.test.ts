import {
  accountEndpoints,
  BILLING_WEBHOOK_PATH,
  buildHttpRequest,
  hasRequestBody,
  idSchema,
  OAUTH_CALLBACK_PATH,
} from '@keel/core';
import {
  getUserReference,
  SERVER_COLLECTION_NAMES,
  USER_COLLECTION_NAMES,
} from '@keel/functions/database/collections';
import { downloadRoute } from '@keel/functions/exports/downloadRoute';
import { routes } from '@keel/functions/http/routes';
import { cloneDeepWith, range, sumBy, uniq } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ApiClient } from '../../../functions/apiClient';
import { startTestServer } from '../../testServer';
import { ACCOUNT_CASES } from './accountCases';
import { CHAT_CASES } from './chatCases';
import { listInvalidInputs, LONE_SURROGATE, replaceField } from './invalidInputs';

const server = await startTestServer();

const ROUTE_CASES = [...ACCOUNT_CASES, ...CHAT_CASES];

const NON_OBJECT_BODIES = [
  ['application/json', '[]'],
  ['text/plain', '{}'],
  ['application/octet-stream', '{}'],
];

const EXPORT_ID = '0b0f3c52-8a47-4b0e-9d65-2c7be0a41f93';
const WEBHOOK_HEADERS = {
  'webhook-id': '1',
  'webhook-timestamp': String(Math.floor(Date.now() / 1_000)),
  'webhook-signature': 'v1,AAAA',
};

/** Browsers and other services call these routes, so they have no `Endpoint`. */
const EXTERNAL_CASES = [
  ...[
    { url: '/auth/callback', expectedText: 'state' },
    { url: '/auth/callback?state=a&state=b', expectedText: 'state' },
    { url: `/auth/callback?state=a&code=${'a'.repeat(4_097)}`, expectedText: 'code' },
  ].map((request) => ({ method: 'GET', path: OAUTH_CALLBACK_PATH, status: 400, ...request })),
  ...[
    { body: undefined, expectedText: 'object' },
    { body: 'state=a', expectedText: 'object' },
    { body: new URLSearchParams('code=a'), expectedText: 'state' },
    { body: new URLSearchParams('state=a&code[a]=b'), expectedText: 'code' },
  ].map((request) => ({ method: 'POST', path: OAUTH_CALLBACK_PATH, status: 400, ...request })),
  ...[
    { body: '{}', expectedText: 'headers' },
    { headers: WEBHOOK_HEADERS, expectedText: 'signature' },
    { headers: WEBHOOK_HEADERS, body: new Uint8Array([0xff, 0]), expectedText: 'signature' },
    { headers: { ...WEBHOOK_HEADERS, 'webhook-timestamp': 'now' }, expectedText: 'Webhook' },
  ].map((request) => ({ method: 'POST', path: BILLING_WEBHOOK_PATH, status: 401, ...request })),
  ...[
    { url: `/downloads/user/${EXPORT_ID}/token` },
    { url: `/downloads/a%2Fb/${EXPORT_ID}/token` },
    { url: `/downloads/user/${EXPORT_ID}/%00/messages/${EXPORT_ID}` },
    { url: `/downloads/user/${EXPORT_ID}/%ED%A0%BD`, status: 400, expectedText: 'path' },
  ].map((request) => ({
    method: 'GET',
    path: downloadRoute.path,
    status: 404,
    expectedText: 'no longer available',
    ...request,
  })),
];

function formatRoute({ method, path }) {
  return `${method} ${path}`;
}

/** Returns the update time of each server document and of each document of `users`. */
async function readVersions(...users) {
  const { firestore } = server;
  const userReferences = users.map(({ userId }) => getUserReference(firestore, userId));
  const collections = [
    ...SERVER_COLLECTION_NAMES.map((name) => firestore.collection(name)),
    ...userReferences.flatMap((user) => USER_COLLECTION_NAMES.map((name) => user.collection(name))),
  ];
  const documents = await Promise.all([
    ...userReferences.map((reference) => reference.get()),
    ...collections.map(async (collection) => (await collection.select().get()).docs),
  ]);
  return documents.flat().map(({ ref, updateTime }) => `${ref.path} ${updateTime?.valueOf()}`);
}

async function readResult(response) {
  return { status: response.status, text: await response.text() };
}

function buildError(status, pattern) {
  return { status, text: expect.stringMatching(pattern) };
}

function upperCaseIds(input) {
  return cloneDeepWith(input, (value) =>
    idSchema.safeParse(value).success ? value.toUpperCase() : undefined,
  );
}

it('has a case for every route', () => {
  const testedRoutes = [...ROUTE_CASES.map(({ endpoint }) => endpoint), ...EXTERNAL_CASES];

  expect(uniq(testedRoutes.map(formatRoute)).sort()).toEqual(routes.map(formatRoute).sort());
});

const otherUser = await server.createSignedInClient();

describe.each(
  ROUTE_CASES.map((routeCase) => [
    formatRoute(routeCase.endpoint),
    routeCase.variantName ?? '',
    routeCase,
  ]),
)('%s %s', (_routeName, _variantName, routeCase) => {
  const { endpoint, isPublic, ownedField, textFields = [], price = 0 } = routeCase;

  async function arrangeRequest() {
    const owner = await server.createSignedInClient();
    return { owner, input: await routeCase.arrange(owner, server) };
  }

  describe('refuses without a write', () => {
    let owner, input, versions;

    beforeAll(async () => {
      ({ owner, input } = await arrangeRequest());
      versions = await readVersions(owner, otherUser);
    });

    afterAll(async () => {
      expect(await readVersions(owner, otherUser)).toEqual(versions);
    });

    if (!isPublic) {
      it.each([undefined, 'malformed'])('the ID token %s', async (idToken) => {
        expect((await new ApiClient(server.url, idToken).send(endpoint, input)).status).toBe(401);
      });
    }

    if (ownedField) {
      it('another user, naming the field', async () => {
        const result = await readResult(await otherUser.send(endpoint, input));

        expect(result).toEqual(buildError(404, ownedField));
      });
    }

    if (hasRequestBody(endpoint)) {
      it.each(NON_OBJECT_BODIES)('the %s body %s', async (contentType, body) => {
        const { method, url } = buildHttpRequest(endpoint, input);
        const headers = { 'Content-Type': contentType, Authorization: `Bearer ${owner.idToken}` };

        const result = await readResult(await fetch(server.url + url, { method, headers, body }));

        expect(result).toEqual(buildError(400, 'body: expected a JSON object'));
      });
    }

    it('each invalid field, naming it', async () => {
      for (const { title, fieldName, input: invalidInput } of listInvalidInputs(routeCase, input)) {
        const result = await readResult(await owner.send(endpoint, invalidInput));

        expect.soft(result, title).toEqual(buildError(400, fieldName));
      }
    });
  });

  it(`accepts the owner, with upper-case ids, and changes the balance by ${-price}`, async () => {
    const { owner, input } = await arrangeRequest();
    const expectedCredits = (await owner.getBalance()) - price;

    const result = await readResult(await owner.send(endpoint, upperCaseIds(input)));

    const user = (await getUserReference(server.firestore, owner.userId).get()).data();
    const ledger = await server.readLedger(owner.userId);
    expect(result.status, result.text).toBe(200);
    expect(user).toMatchObject({ plan: 'free', credits: expectedCredits });
    expect(sumBy(ledger, ({ delta }) => delta)).toBe(expectedCredits);
  });

  it.each(textFields)('accepts NUL and a lone surrogate in %s', async (fieldPath) => {
    const { owner, input } = await arrangeRequest();
    const text = `${get(input, fieldPath)}\0${LONE_SURROGATE}`;

    const result = await readResult(
      await owner.send(endpoint, replaceField(input, fieldPath, text)),
    );

    expect(result).toEqual({ status: 200, text: expect.not.stringContaining('\\ud83d') });
  });
});

it.each(EXTERNAL_CASES)(
  '$method $path refuses malformed request %# without a write',
  async ({ method, path, url = path, headers, body, status, expectedText }) => {
    const versions = await readVersions();

    const response = await fetch(server.url + url, { method, headers, body, redirect: 'manual' });

    expect(await readResult(response)).toEqual(buildError(status, expectedText));
    expect(await readVersions()).toEqual(versions);
  },
);

it('bounds the error message of a body with thousands of unknown keys', async () => {
  const body = Object.fromEntries(range(5_000).map((index) => [`key${index}`, 1]));

  const { error } = await (await otherUser.send(accountEndpoints.updateUser, body)).json();

  expect(error.message.length).toBeLessThanOrEqual(1_000);
});
