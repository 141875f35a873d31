import { stubMediaLinks } from '../../testing/tools';
import { fetchFileUrl } from './fileLinks';

const FILE = { type: 'media', id: '7f1c2a9e-3b4d-4e5f-8a6b-0c1d2e3f4a5b' } as const;

it('reuses a valid link', async () => {
  stubMediaLinks();
  await fetchFileUrl(FILE);

  expect(await fetchFileUrl(FILE)).toBe('https://files.example.com/1');
});

it('renews a link that is about to expire', async () => {
  stubMediaLinks({ lifetimeMs: 60_000 });
  await fetchFileUrl(FILE);

  expect(await fetchFileUrl(FILE)).toBe('https://files.example.com/2');
});
