import Slider from '@react-native-community/slider';
import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import Video from 'react-native-video';
import { renderElement } from '../../../../testing/render';
import { buildMediaAsset, stubMediaLinks } from '../../../../testing/tools';
import { MediaCard } from './MediaCard';

const audioPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
};

function renderCards() {
  stubMediaLinks();
  jest.mocked(useAudioPlayer).mockReturnValue(audioPlayer as unknown as AudioPlayer);
  return renderElement(
    <>
      <MediaCard asset={buildMediaAsset({ kind: 'audio', durationSec: 42 })} />
      <MediaCard asset={buildMediaAsset({ kind: 'video', durationSec: 8 })} />
    </>,
  );
}

function findVideo() {
  return waitFor(() => screen.UNSAFE_getByType(Video));
}

async function playVideo() {
  await userEvent.press(screen.getByLabelText('Play video'));
  return findVideo();
}

async function playAudio() {
  await userEvent.press(screen.getByLabelText('Play audio'));
  await waitFor(() => expect(audioPlayer.play).toHaveBeenCalled());
}

it('shows the duration without creating a player', async () => {
  await renderCards();

  expect(screen.getByText('0:00 / 0:42')).toBeOnTheScreen();
  expect(useAudioPlayer).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryByType(Video)).toBeNull();
});

it('starts audio at a position chosen before playing', async () => {
  await renderCards();
  await fireEventAsync(screen.UNSAFE_getAllByType(Slider)[0]!, 'slidingComplete', 20);

  await playAudio();

  expect(audioPlayer.seekTo).toHaveBeenCalledWith(20);
});

it("interrupts another app's audio instead of mixing with it", async () => {
  await renderCards();

  await playAudio();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
});

it('releases the video player when audio starts', async () => {
  await renderCards();
  await playVideo();

  await playAudio();

  expect(screen.UNSAFE_queryByType(Video)).toBeNull();
});

it('stops on leaving the screen and keeps the position', async () => {
  const { navigation } = await renderCards();
  await fireEventAsync(await playVideo(), 'progress', { currentTime: 3 });

  await act(async () => navigation.navigate('Settings'));
  await act(async () => navigation.goBack());

  expect(screen.getByLabelText('Play video')).toBeOnTheScreen();
  expect(screen.getByText('0:03 / 0:08')).toBeOnTheScreen();
});

it('resumes at the same position with a new link after an error', async () => {
  await renderCards();
  const video = await playVideo();
  await fireEventAsync(video, 'progress', { currentTime: 3 });

  await fireEventAsync(video, 'error');

  expect((await findVideo()).props).toMatchObject({
    source: { uri: 'https://files.example.com/2', startPosition: 3_000 },
    paused: false,
  });
});

it('reports an error that a new link does not resolve', async () => {
  await renderCards();
  await fireEventAsync(await playVideo(), 'error');

  await fireEventAsync(await findVideo(), 'error');

  expect(screen.getByText('This video couldn’t be played. Try again.')).toBeOnTheScreen();
});
