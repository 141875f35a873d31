import type { Message } from '@keel/core';
import { screen, userEvent } from '@testing-library/react-native';
import { buildMessage } from '../../../testing/records';
import { renderElement } from '../../../testing/render';
import { buildArtifact, buildMediaAsset } from '../../../testing/tools';
import { ReasoningPanel } from './ReasoningPanel';
import { ToolOutput } from './ToolOutput';

function renderOutput(overrides: Partial<Message>) {
  return renderElement(<ToolOutput message={buildMessage(overrides)} />);
}

it.each([
  [false, 'You can leave. It will be in your Library.'],
  [true, 'You can leave. It will be in this chat.'],
])('says where pending media will be when private is %s', async (isPrivate, expected) => {
  const media = buildMediaAsset({ status: 'running', private: isPrivate });

  await renderOutput({ status: 'pending', media });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows no pending card for a failed reply', async () => {
  await renderOutput({ status: 'failed', media: buildMediaAsset({ status: 'failed' }) });

  expect(screen.queryByText('Making your image')).toBeNull();
});

it('says that media was deleted', async () => {
  const media = buildMediaAsset({ kind: 'video', deletedAt: '2027-01-05T09:00:00.000Z' });

  await renderOutput({ media });

  expect(screen.getByText('This video was deleted.')).toBeOnTheScreen();
});

it('opens an artifact in its viewer', async () => {
  const artifact = buildArtifact();
  const { navigation } = await renderOutput({ artifact });

  await userEvent.press(screen.getByLabelText('Open Launch plan, Document · version 1'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ArtifactViewer',
    params: { artifactId: artifact.id },
  });
});

it('keeps reasoning collapsed until it is pressed', async () => {
  const reasoning = { text: 'Compare both plans.', durationSec: 12 };
  await renderElement(<ReasoningPanel message={buildMessage({ reasoning })} />);
  expect(screen.queryByText('Compare both plans.')).toBeNull();

  await userEvent.press(screen.getByText('Thought for 12 s'));

  expect(screen.getByText('Compare both plans.')).toBeOnTheScreen();
});
