import { buildMediaAsset } from '../../testing/tools';
import { removeCachedConversation } from './conversations';
import { queryClient } from './queryClient';

it('removes the media of a deleted conversation from every page of the Library', () => {
  const [otherAsset, asset] = [buildMediaAsset(), buildMediaAsset()];
  const pages = [
    { items: [otherAsset], nextCursor: 'page-2' },
    { items: [asset], nextCursor: null },
  ];
  queryClient.setQueryData(['mediaAssets', 'image'], { pages, pageParams: [null, 'page-2'] });

  removeCachedConversation(asset.conversationId);

  const cachedPages = queryClient.getQueryData(['mediaAssets', 'image']).pages;
  expect(cachedPages.map(({ items }) => items)).toEqual([[otherAsset], []]);
});
