import { describe, expect, it } from 'vitest';
import { parseModelConfig } from './modelConfig';

const TEXT_VARIABLES = {
  MODEL_BASE_URL: 'https://text.example.com/v1',
  MODEL_API_KEY: 'shared-key',
  MODEL_NAME: 'text-model',
};

function parseImageEndpoint(variables: Record<string, string>) {
  return parseModelConfig({ ...TEXT_VARIABLES, MODEL_IMAGE_NAME: 'image-model', ...variables })
    .endpoints.image;
}

describe('parseModelConfig', () => {
  it.each(Object.keys(TEXT_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => parseModelConfig({ ...TEXT_VARIABLES, [name]: '' })).toThrow(`${name}: missing`);
  });

  it('disables a capability whose model name is empty', () => {
    expect(parseImageEndpoint({ MODEL_IMAGE_NAME: '' })).toBeUndefined();
  });

  it('gives a capability the shared address and key by default', () => {
    expect(parseImageEndpoint({})).toEqual({
      baseUrl: 'https://text.example.com/v1',
      apiKey: 'shared-key',
      modelName: 'image-model',
    });
  });

  it('withholds the shared key from another address', () => {
    const endpoint = parseImageEndpoint({ MODEL_IMAGE_BASE_URL: 'https://image.example.com/v1' });

    expect(endpoint?.apiKey).toBeNull();
  });

  it('ignores a trailing slash when it compares addresses', () => {
    const endpoint = parseImageEndpoint({ MODEL_IMAGE_BASE_URL: 'https://text.example.com/v1/' });

    expect(endpoint?.apiKey).toBe('shared-key');
  });

  it('prefers the key of the capability', () => {
    expect(parseImageEndpoint({ MODEL_IMAGE_API_KEY: 'image-key' })?.apiKey).toBe('image-key');
  });

  it('names an address that is not an HTTP URL', () => {
    expect(() => parseImageEndpoint({ MODEL_IMAGE_BASE_URL: 'image.example.com' })).toThrow(
      'MODEL_IMAGE_BASE_URL',
    );
  });
});
