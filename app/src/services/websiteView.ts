import type { ComponentType } from 'react';

export interface WebsiteViewProps {
  title: string;
  /** Untrusted. An implementation must render only the result of `buildSandboxDocument`. */
  html: string;
}

export type WebsiteViewComponent = ComponentType<WebsiteViewProps>;
