import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { PhoneWebsiteView } from './phoneWebsiteView';

function renderWebView(html = '<h1>Bakery</h1>') {
  render(<PhoneWebsiteView title="Bakery" html={html} />);
  return screen.UNSAFE_getByType(WebView).props;
}

it('disables scripts, file access, storage and link previews', () => {
  expect(renderWebView()).toMatchObject({
    javaScriptEnabled: false,
    allowFileAccess: false,
    incognito: true,
    allowsLinkPreview: false,
  });
});

it('passes every navigation and new window to its own handlers', () => {
  expect(renderWebView()).toMatchObject({
    originWhitelist: ['*'],
    onOpenWindow: expect.any(Function),
  });
});

it('loads the sanitised page in a sandboxed frame', () => {
  const { html } = renderWebView('<h1>Bakery</h1><script>run()</script>').source;

  expect(html).toMatch(/<iframe sandbox="" .*&gt;&lt;h1&gt;Bakery&lt;\/h1&gt;"><\/iframe>$/);
});

it('starts the document with a policy that blocks all requests', () => {
  expect(renderWebView().source.html).toMatch(
    /^<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:;/,
  );
});

it.each([
  ['about:blank', true],
  ['about:srcdoc', true],
  ['about:srcdoc#hours', true],
  ['https://example.com/#about:blank', false],
  ['data:text/html,page', false],
  ['tel:5550100', false],
  ['keel://settings', false],
])('answers a navigation to %s with %s', (url, expected) => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(expected);
});
