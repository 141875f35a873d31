import { mediaEndpoints } from '@keel/core';
import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import { stubEndpoint } from '../../../../testing/api';
import { renderElement } from '../../../../testing/render';
import { buildMediaAsset } from '../../../../testing/tools';
import { MediaGrid } from './MediaGrid';

const FIRST_VIDEO = buildMediaAsset({ kind: 'video', prompt: 'Waves', durationSec: 8 });
const SECOND_VIDEO = buildMediaAsset({ kind: 'video', prompt: 'Forest', durationSec: 8 });

async function renderVideos() {
  stubEndpoint(mediaEndpoints.listMediaAssets, () => ({ items: [FIRST_VIDEO], nextCursor: null }));
  const result = await renderElement(<MediaGrid kind="video" />);
  await screen.findByText('Waves');
  return result;
}

it('loads the next page at the end of the list', async () => {
  stubEndpoint(mediaEndpoints.listMediaAssets, ({ cursor }) =>
    cursor
      ? { items: [SECOND_VIDEO], nextCursor: null }
      : { items: [FIRST_VIDEO], nextCursor: 'next' },
  );

  await renderElement(<MediaGrid kind="video" />);

  expect(await screen.findByText('Forest')).toBeOnTheScreen();
});

it('opens an asset in the viewer', async () => {
  const { navigation } = await renderVideos();

  await userEvent.press(screen.getByLabelText('Open video: Waves'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'MediaViewer',
    params: { asset: FIRST_VIDEO },
  });
});

it('shows cached assets while offline', async () => {
  await renderVideos();
  await screen.unmountAsync();
  onlineManager.setOnline(false);

  await renderElement(<MediaGrid kind="video" />);

  expect(await screen.findByText('Waves')).toBeOnTheScreen();
});
