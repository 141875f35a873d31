import { buildConversation, buildMessage } from '../../testing/records';
import { serializeQueryCache } from './queryCache';
import { queryClient } from './queryClient';

function cacheMessages({ text, isPrivate = false, updatedAt = 1 }) {
  const conversation = buildConversation({ private: isPrivate });
  const page = { conversation, items: [buildMessage({ text })], nextCursor: null };
  const data = { pages: [page], pageParams: [undefined] };
  queryClient.setQueryData(['messages', conversation.id], data, { updatedAt });
}

describe('serializeQueryCache', () => {
  it('includes the messages of an opened conversation', () => {
    cacheMessages({ text: 'Ship on Friday' });

    expect(serializeQueryCache()).toContain('Ship on Friday');
  });

  it('excludes the messages of a private conversation', () => {
    cacheMessages({ text: 'zebra42', isPrivate: true });

    expect(serializeQueryCache()).toBe('[]');
  });

  it('excludes a query whose name is not listed as persisted', () => {
    queryClient.setQueryData(['artifact', 'id'], { content: 'zebra42' });

    expect(serializeQueryCache()).toBe('[]');
  });

  it('drops the least recently updated conversation past the size limit', () => {
    cacheMessages({ text: `older${'x'.repeat(400_000)}`, updatedAt: 1 });
    cacheMessages({ text: `newer${'x'.repeat(400_000)}`, updatedAt: 2 });

    expect(serializeQueryCache().match(/older|newer/g)).toEqual(['newer']);
  });
});
