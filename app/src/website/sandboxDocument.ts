import { escape } from 'es-toolkit/string/escape';
import { sanitizeWebsite } from './sanitizeWebsite';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  "form-action 'none'",
  "base-uri 'none'",
].join('; ');

const DOCUMENT_START =
  '<!doctype html><meta charset="utf-8">' +
  `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
  '<meta http-equiv="x-dns-prefetch-control" content="off">' +
  '<meta name="viewport" content="width=device-width, initial-scale=1">';

/** A page without a background of its own expects a browser's white canvas, in both themes. */
const FRAME_STYLE = 'position:fixed;top:0;left:0;width:100%;height:100%;border:0;background:white';

/**
 * Returns a document that shows the sanitised `html` in a sandboxed frame. The frame's policy blocks
 * the page's requests, and the outer document's policy blocks the frame's navigation.
 */
export function buildSandboxDocument(html: string, title: string): string {
  const page = escape(DOCUMENT_START + sanitizeWebsite(html));
  return `${DOCUMENT_START}<iframe sandbox="" title="${escape(title)}" style="${FRAME_STYLE}" srcdoc="${page}"></iframe>`;
}

/** Whether `url` is the sandbox document, its frame, or a fragment of either. */
export function isSandboxUrl(url: string): boolean {
  return /^about:(blank|srcdoc)(#|$)/.test(url);
}
