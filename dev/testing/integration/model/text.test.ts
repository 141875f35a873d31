import { randomUUID } from 'node:crypto';
import type { TextRequest } from '@keel/functions/services/model/modelProvider';
import { beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { startModel } from './startModel';

const { model, provider, shortTimeoutProvider } = await startModel();

let prompt: string;
beforeEach(() => {
  prompt = randomUUID();
});

function buildRequest(overrides: Partial<TextRequest> = {}): TextRequest {
  const messages = [{ role: 'user' as const, content: prompt }];
  return { capability: 'text', messages, maxOutputTokens: 100, ...overrides };
}

describe.each(['text', 'web'] as const)('streamText with the %s capability', (capability) => {
  const streamText = (overrides?: Partial<TextRequest>) =>
    provider.streamText(buildRequest({ capability, ...overrides }));

  it('passes each delta to onText', async () => {
    await model.script(capability, prompt, { text: 'One two three' });
    const deltas: string[] = [];

    await streamText({ onText: (delta) => deltas.push(delta) });

    expect(deltas).toEqual(['One ', 'two ', 'three']);
  });

  it('decodes multi-byte characters that arrive one byte at a time', async () => {
    await model.script(capability, prompt, { text: '目標 👩‍👩‍👧 café', chunking: 'byte' });

    expect(await streamText()).toMatchObject({ finishReason: 'completed', text: '目標 👩‍👩‍👧 café' });
  });

  it('asks the provider not to store the request', async () => {
    await streamText();

    expect((await model.waitForRequest(capability, prompt)).body.store).toBe(false);
  });

  it('keeps the text of a reply that reaches the token cap', async () => {
    await model.script(capability, prompt, { text: 'Partial', ending: 'length' });

    expect(await streamText()).toMatchObject({ finishReason: 'length', text: 'Partial' });
  });

  it('returns the refusal text', async () => {
    await model.script(capability, prompt, { refusal: 'I cannot help.' });

    expect(await streamText()).toMatchObject({ finishReason: 'refused', text: 'I cannot help.' });
  });

  it('treats a content filter as a refusal and discards the filtered text', async () => {
    await model.script(capability, prompt, { text: 'First, take', ending: 'content_filter' });

    expect(await streamText()).toMatchObject({ finishReason: 'refused', text: '' });
  });

  it('returns the text so far when the signal aborts', async () => {
    await model.script(capability, prompt, { text: 'Partial', hold: true });
    const controller = new AbortController();

    const result = await streamText({
      signal: controller.signal,
      onText: () => controller.abort(),
    });

    expect(result).toMatchObject({ finishReason: 'aborted', text: 'Partial' });
  });

  it.each(['drop', 'none'] as const)('fails as interrupted on the ending %s', async (ending) => {
    await model.script(capability, prompt, { text: 'Partial', ending });

    await expect(streamText()).rejects.toMatchObject({ failure: 'interrupted' });
  });

  it('fails as a timeout when the stream stalls', async () => {
    await model.script(capability, prompt, { text: 'Partial', ending: 'stall' });

    const result = shortTimeoutProvider.streamText(buildRequest({ capability }));

    await expect(result).rejects.toMatchObject({ failure: 'timeout' });
  });

  it.each([
    [429, 'overloaded'],
    [500, 'interrupted'],
  ])('maps the status %i to %s', async (status, failure) => {
    await model.script(capability, prompt, { status });

    await expect(streamText()).rejects.toMatchObject({ failure, status });
  });

  it('retries a request that is rate limited once', async () => {
    await model.script(capability, prompt, { status: 429, retryAfterMs: 1 });

    expect((await streamText()).finishReason).toBe('completed');
  });

  it('fails as a timeout when Retry-After exceeds the stall timeout', async () => {
    await model.script(capability, prompt, { status: 429, retryAfterMs: 3_600_000 });

    const result = shortTimeoutProvider.streamText(buildRequest({ capability }));

    await expect(result).rejects.toMatchObject({ failure: 'timeout' });
  });
});

describe('streamText', () => {
  it('joins the fragments of each function call', async () => {
    const functionCalls = [
      { name: 'first', arguments: '{"title":"Draft"}' },
      { name: 'second', arguments: '{}' },
    ];
    await model.script('text', prompt, { functionCalls });

    expect((await provider.streamText(buildRequest())).functionCalls).toEqual(functionCalls);
  });

  it('separates reasoning from text', async () => {
    await model.script('text', prompt, { reasoning: 'Compare both.', text: 'The first.' });

    const result = await provider.streamText(buildRequest({ capability: 'thinking' }));

    expect(result).toMatchObject({ reasoning: 'Compare both.', text: 'The first.' });
  });

  it('sends intense thinking to its own model with high reasoning effort', async () => {
    await provider.streamText(buildRequest({ capability: 'thinking' }));

    const { body } = await model.waitForRequest('text', prompt);
    expect(body).toMatchObject({ model: 'fake-thinking', reasoning_effort: 'high' });
  });

  it('returns the URL citations of a web search', async () => {
    const sources = [{ title: 'Tides', url: 'https://example.com/tides' }];
    await model.script('web', prompt, { sources });

    const result = await provider.streamText(buildRequest({ capability: 'web' }));

    expect(result.sources).toEqual(sources);
  });
});

describe('generateJson', () => {
  const generateTitle = () =>
    provider.generateJson({
      ...buildRequest(),
      name: 'title',
      schema: z.object({ title: z.string() }),
    });

  it('returns the parsed result', async () => {
    await model.script('json', prompt, { json: { title: 'Launch' } });

    expect(await generateTitle()).toEqual({ title: 'Launch' });
  });

  it.each(['{"title":', '{"title":7}'])('rejects the output %s', async (text) => {
    await model.script('json', prompt, { text });

    await expect(generateTitle()).rejects.toMatchObject({ failure: 'interrupted' });
  });
});
