import type { Attachment } from '@keel/core';

const KIND_NAMES: Record<Attachment['kind'], string> = { image: 'Photo', pdf: 'PDF', text: 'Text' };

export function describeAttachment({ kind, byteCount }: Attachment): string {
  const kilobytes = Math.ceil(byteCount / 1_024);
  const size = kilobytes < 1_000 ? `${kilobytes} KB` : `${(kilobytes / 1_024).toFixed(1)} MB`;
  return `${KIND_NAMES[kind]} · ${size}`;
}
