import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { renderElement } from '../../../testing/render';
import { stubMediaLinks } from '../../../testing/tools';
import { StoredImage } from './StoredImage';

const FILE = { type: 'media', id: '7f1c2a9e-3b4d-4e5f-8a6b-0c1d2e3f4a5b' } as const;

function renderImage({ isPrivate = false } = {}) {
  return renderElement(<StoredImage file={FILE} isPrivate={isPrivate} label="Logo" style={null} />);
}

function findImage() {
  return waitFor(() => screen.UNSAFE_getByType(Image));
}

it('caches an image on disk under its id', async () => {
  stubMediaLinks();

  await renderImage();

  expect((await findImage()).props).toMatchObject({
    source: { uri: 'https://files.example.com/1', cacheKey: FILE.id },
    cachePolicy: 'memory-disk',
  });
});

it('keeps a private image out of the disk cache', async () => {
  stubMediaLinks();

  await renderImage({ isPrivate: true });

  expect((await findImage()).props.cachePolicy).toBe('memory');
});

it('shows the cached file while offline', async () => {
  onlineManager.setOnline(false);
  jest.mocked(Image.getCachePathAsync).mockResolvedValueOnce('/cache/logo');

  await renderImage();

  expect((await findImage()).props.source.uri).toBe('file:///cache/logo');
});

it('loads an uncached image on reconnection', async () => {
  onlineManager.setOnline(false);
  await renderImage();
  await screen.findByLabelText('This image couldn’t be loaded');
  stubMediaLinks();

  await act(async () => onlineManager.setOnline(true));

  expect((await findImage()).props.source.uri).toBe('https://files.example.com/1');
});

it('renews a failing link once, then shows the failure', async () => {
  const getLink = stubMediaLinks();
  await renderImage();

  await fireEventAsync(await findImage(), 'error');
  await fireEventAsync(await findImage(), 'error');

  expect(await screen.findByLabelText('This image couldn’t be loaded')).toBeOnTheScreen();
  expect(getLink).toHaveBeenCalledTimes(2);
});
