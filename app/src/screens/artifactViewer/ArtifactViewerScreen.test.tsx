import { ApiError, artifactEndpoints } from '@keel/core';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { stubEndpoint } from '../../../testing/api';
import { buildMessage } from '../../../testing/records';
import { renderScreen } from '../../../testing/render';
import { buildArtifact } from '../../../testing/tools';
import { getServices } from '../../services/services';
import { requestReply } from '../../stores/chat/requestReply';
import { ArtifactViewerScreen } from './ArtifactViewerScreen';

jest.mock('../../stores/chat/requestReply');

async function renderViewer(artifact = buildArtifact()) {
  stubEndpoint(artifactEndpoints.getArtifact, () => ({ artifact, versions: [artifact] }));
  await renderScreen('ArtifactViewer', ArtifactViewerScreen, { artifactId: artifact.id });
  await screen.findByLabelText('New version');
}

async function requestVersion(instruction: string) {
  await userEvent.press(screen.getByLabelText('New version'));
  await fireEventAsync.changeText(await screen.findByLabelText('What should change?'), instruction);
  await userEvent.press(await screen.findByLabelText('Create · 3 credits'));
}

it('copies the content', async () => {
  await renderViewer();

  await userEvent.press(screen.getByLabelText('Copy'));

  expect(setStringAsync).toHaveBeenCalledWith('Ship in March.');
});

it('shares code with the extension of its language', async () => {
  await renderViewer(
    buildArtifact({ kind: 'code', language: 'python', title: 'Importer', content: 'print(1)' }),
  );

  await userEvent.press(screen.getByLabelText('Share'));

  expect(getServices().sharing.shareFile).toHaveBeenCalledWith({
    fileName: 'Importer.py',
    mimeType: 'text/plain',
    source: { text: 'print(1)' },
  });
});

it('keeps the instruction when the request is blocked', async () => {
  jest.mocked(requestReply).mockRejectedValue(new ApiError('insufficient_credits', ''));
  await renderViewer();

  await requestVersion('Shorter');

  expect(await screen.findByText('Not enough credits')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Shorter')).toBeOnTheScreen();
});

it('shows the refund and the instruction when the reply fails', async () => {
  jest.mocked(requestReply).mockImplementation(async (_input, options) => {
    options?.onAccepted?.();
    return buildMessage({ status: 'failed', price: 3 });
  });
  await renderViewer();

  await requestVersion('Shorter');

  expect(await screen.findByText(/3 credits refunded/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Shorter')).toBeOnTheScreen();
});

it('says that a deleted artifact is unavailable', async () => {
  stubEndpoint(artifactEndpoints.getArtifact, () => {
    throw new ApiError('not_found', '');
  });

  await renderScreen('ArtifactViewer', ArtifactViewerScreen, { artifactId: buildArtifact().id });

  expect(await screen.findByText('This artifact is gone')).toBeOnTheScreen();
});
