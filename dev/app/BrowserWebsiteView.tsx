import type { WebsiteViewProps } from '@keel/app/src/services/websiteView';
import { buildSandboxDocument } from '@keel/app/src/website/sandboxDocument';
import type { ReactElement } from 'react';

/** The empty `sandbox` corresponds to the phone's web view with scripts off. */
export function BrowserWebsiteView({ title, html }: WebsiteViewProps): ReactElement {
  return (
    <iframe
      title={title}
      sandbox=""
      srcDoc={buildSandboxDocument(html, title)}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
