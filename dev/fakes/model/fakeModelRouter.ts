import express, { type Request, type Response, type Router } from 'express';
import {
  answerAudio,
  answerImage,
  createVideoJob,
  describeVideoJob,
  sendVideo,
  type VideoJob,
} from './answerMedia';
import { answerChat, answerJson, answerWebSearch } from './answerText';
import type { RecordedRequest, RequestBody, RequestKind } from './behavior';
import type { Exchange } from './exchange';
import { ScriptRegistry, type Script } from './scriptRegistry';

interface FakeModelOptions {
  /** Makes unscripted answers take about as long as a real model's. */
  isPaced?: boolean;
}

/** A fake OpenAI-compatible server. Mount it at `/model`, ahead of any body parser. */
export function createFakeModelRouter({ isPaced = false }: FakeModelOptions = {}): Router {
  const registry = new ScriptRegistry();
  const videoJobs = new Map<string, VideoJob>();

  const answerByKind: Record<RequestKind, (exchange: Exchange) => Promise<void> | void> = {
    text: answerChat,
    json: answerJson,
    web: answerWebSearch,
    image: answerImage,
    speech: answerAudio,
    sound_effect: answerAudio,
    video(exchange) {
      const job = createVideoJob(exchange);
      videoJobs.set(job.id, job);
      exchange.response.json({ id: job.id, status: 'queued', error: null });
    },
  };

  async function answerRequest(kind: RequestKind, incoming: Request, response: Response) {
    const request = await parseRequest(kind, incoming);
    const script = registry.recordRequest(request);
    const behavior = script?.behavior ?? {};
    const released = script?.behavior.hold ? script.released : null;
    if (behavior.status) {
      await released?.opened;
      const { retryAfterMs } = behavior;
      response.set(
        retryAfterMs ? { 'retry-after-ms': `${retryAfterMs}` } : { 'x-should-retry': 'false' },
      );
      response.status(behavior.status).json({ error: { code: null, message: 'Scripted error' } });
      return;
    }
    await answerByKind[kind]({
      request,
      response,
      behavior,
      released,
      isPaced: isPaced && !script,
    });
  }

  const router = express.Router();
  router.use(express.json({ limit: '128mb' }), express.raw({ type: 'multipart/form-data' }));

  router.post('/v1/chat/completions', (request, response) => {
    const { response_format: responseFormat } = request.body as RequestBody;
    return answerRequest(responseFormat ? 'json' : 'text', request, response);
  });
  const kindByPath: Record<string, RequestKind> = {
    '/v1/responses': 'web',
    '/v1/images/generations': 'image',
    '/v1/audio/speech': 'speech',
    '/v1/audio/generate': 'sound_effect',
    '/v1/videos': 'video',
  };
  for (const [path, kind] of Object.entries(kindByPath)) {
    router.post(path, (request, response) => answerRequest(kind, request, response));
  }
  router.get('/v1/videos/:videoId{/:content}', async ({ params }, response) => {
    const job = videoJobs.get(params.videoId);
    if (!job) response.status(404).json({ error: { message: 'Video not found' } });
    else if (params.content) await sendVideo(job, response);
    else response.json(describeVideoJob(job));
  });

  const commands: Record<string, (body: Script) => unknown> = {
    script: (script) => registry.addScript(script),
    release: ({ match }) => registry.releaseScripts(match),
    requests: (selector) => registry.getRequests(selector),
    'wait-for-request': (selector) => registry.waitForRequest(selector),
  };
  for (const [name, runCommand] of Object.entries(commands)) {
    router.post(`/control/${name}`, async (request, response) => {
      response.json((await runCommand(request.body as Script)) ?? null);
    });
  }
  return router;
}

async function parseRequest(kind: RequestKind, request: Request): Promise<RecordedRequest> {
  const body = (kind === 'video' ? await parseForm(request) : request.body) as RequestBody;
  const responseFormat = body.response_format;
  return {
    kind,
    body,
    text: collectStrings(body).join('\n'),
    schemaName: typeof responseFormat === 'object' ? responseFormat.json_schema.name : null,
    authorization: request.get('Authorization') ?? null,
  };
}

async function parseForm(request: Request): Promise<object> {
  const headers = { 'Content-Type': request.get('Content-Type') ?? '' };
  const form = await new globalThis.Response(request.body as BodyInit, { headers }).formData();
  return Object.fromEntries(form as unknown as Iterable<[string, string]>);
}

function collectStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value ? Object.values(value).flatMap(collectStrings) : [];
}
