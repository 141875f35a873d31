import { ApiError, mediaEndpoints } from '@keel/core';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { stubEndpoint } from '../../../testing/api';
import { renderScreen } from '../../../testing/render';
import { buildMediaAsset, stubMediaLinks } from '../../../testing/tools';
import { getServices } from '../../services/services';
import { MediaViewerScreen } from './MediaViewerScreen';

function renderViewer(asset = buildMediaAsset()) {
  stubMediaLinks();
  return renderScreen('MediaViewer', MediaViewerScreen, { asset });
}

async function confirmDeletion() {
  await userEvent.press(screen.getByLabelText('Delete image'));
  await userEvent.press(await screen.findByLabelText('Delete'));
}

it('shares the file under its prompt', async () => {
  await renderViewer(buildMediaAsset({ kind: 'audio', prompt: 'Rain', mimeType: 'audio/mpeg' }));

  await userEvent.press(screen.getByLabelText('Share'));

  await waitFor(() =>
    expect(getServices().sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'Rain.mp3',
      mimeType: 'audio/mpeg',
      source: { url: 'https://files.example.com/1' },
    }),
  );
});

it('closes after a confirmed deletion', async () => {
  stubEndpoint(mediaEndpoints.deleteMediaAsset, () => ({}));
  const { navigation } = await renderViewer();

  await confirmDeletion();

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Home'));
});

it('shows the cause of a failed deletion', async () => {
  stubEndpoint(mediaEndpoints.deleteMediaAsset, () => {
    throw new ApiError('network_unreachable', '');
  });
  await renderViewer();

  await confirmDeletion();

  expect(await screen.findByText(/^Can’t reach Keel/)).toBeOnTheScreen();
});
