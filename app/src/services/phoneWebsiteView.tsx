import { noop } from 'es-toolkit/function/noop';
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { buildSandboxDocument, isSandboxUrl } from '../website/sandboxDocument';
import type { WebsiteViewProps } from './websiteView';

export function PhoneWebsiteView({ title, html }: WebsiteViewProps): ReactElement {
  return (
    <WebView
      aria-label={title}
      source={{ html: buildSandboxDocument(html, title) }}
      javaScriptEnabled={false}
      // The library opens a URL that misses this list in the browser, without asking the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => isSandboxUrl(url)}
      // Without a handler, a new window's URL is loaded.
      onOpenWindow={noop}
      incognito
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
    />
  );
}
