import { openBrowserAsync } from 'expo-web-browser';
import { openLink } from './openLink';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

it('opens an HTTPS link', () => {
  openLink('https://example.com');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com');
});

it.each(['tel:555', 'keel://settings/delete-account', 'javascript:void(0)'])(
  'refuses the link %s',
  (url) => {
    openLink(url);

    expect(openBrowserAsync).not.toHaveBeenCalled();
  },
);
