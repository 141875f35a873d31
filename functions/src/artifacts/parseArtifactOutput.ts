import type { ArtifactKind } from '@keel/core';

/** A header field that the model left out is an empty string. */
export interface ArtifactOutput {
  title: string;
  language: string;
  note: string;
  content: string;
}

const HEADER_LINE_PATTERN = /^\**(Title|Language|Note)\**:\**(.*)$/;
const SEPARATOR_PATTERN = /^-{3,}$/;
const OPENING_FENCE_PATTERN = /^(`{3,})(\S*)/;
const MARKDOWN_LANGUAGES = ['markdown', 'md'];

/** Parses the format that `buildArtifactMessages` asks for, and the ways models deviate from it. */
export function parseArtifactOutput(kind: ArtifactKind, output: string): ArtifactOutput {
  const lines = output.trim().split(/\r?\n/);
  const fields = new Map<string, string>();
  let lineIndex = 0;
  for (const line of lines) {
    const [, label, value = ''] = HEADER_LINE_PATTERN.exec(line) ?? [];
    if (label) fields.set(label.toLowerCase(), value.trim());
    else if (line.trim() !== '') break;
    lineIndex += 1;
  }
  if (fields.size > 0 && SEPARATOR_PATTERN.test(lines[lineIndex]?.trim() ?? '')) lineIndex += 1;

  const body = lines.slice(lineIndex).join('\n').trim();
  return {
    title: fields.get('title') ?? '',
    language:
      fields
        .get('language')
        ?.toLowerCase()
        .replace(/^none$/, '') ?? '',
    note: fields.get('note') ?? '',
    content: kind === 'website' ? extractPage(body) : removeOuterFence(kind, body),
  };
}

/** Removes any prose or fence around a complete HTML page. */
function extractPage(body: string): string {
  const startIndex = body.search(/<!doctype html|<html[\s>]/i);
  const closingTag = [...body.matchAll(/<\/html>/gi)].at(-1);
  if (startIndex === -1 || !closingTag) return removeOuterFence('website', body);
  return body.slice(startIndex, closingTag.index + closingTag[0].length);
}

/** Removes a fence only if it is the one block of `body`, so content with code blocks stays whole. */
function removeOuterFence(kind: ArtifactKind, body: string): string {
  const [, fence, language = ''] = OPENING_FENCE_PATTERN.exec(body) ?? [];
  if (!fence || (kind === 'document' && !MARKDOWN_LANGUAGES.includes(language))) return body;
  const lines = body.split('\n').slice(1);
  const closingIndex = lines.findIndex((line) => line.trimEnd() === fence);
  return closingIndex === lines.length - 1 ? lines.slice(0, -1).join('\n') : body;
}
