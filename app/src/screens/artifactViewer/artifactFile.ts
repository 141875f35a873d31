import type { Artifact } from '@keel/core';
import { buildFileName } from '../../formatting/fileName';
import type { SharedFile } from '../../services/sharing';

/** Languages whose name is not their extension. */
const EXTENSIONS_BY_LANGUAGE = new Map([
  ['bash', 'sh'],
  ['c#', 'cs'],
  ['c++', 'cpp'],
  ['csharp', 'cs'],
  ['elixir', 'ex'],
  ['golang', 'go'],
  ['haskell', 'hs'],
  ['javascript', 'js'],
  ['kotlin', 'kt'],
  ['markdown', 'md'],
  ['perl', 'pl'],
  ['powershell', 'ps1'],
  ['python', 'py'],
  ['ruby', 'rb'],
  ['rust', 'rs'],
  ['shell', 'sh'],
  ['text', 'txt'],
  ['typescript', 'ts'],
]);

function getFileType({ kind, language }: Artifact): { extension: string; mimeType: string } {
  if (kind === 'document') return { extension: 'md', mimeType: 'text/markdown' };
  if (kind === 'website') return { extension: 'html', mimeType: 'text/html' };
  const name = language?.toLowerCase() ?? 'text';
  const extension = EXTENSIONS_BY_LANGUAGE.get(name) ?? (/^[a-z]{1,5}$/.test(name) ? name : 'txt');
  return { extension, mimeType: 'text/plain' };
}

export function getArtifactFile(artifact: Artifact): SharedFile {
  const { extension, mimeType } = getFileType(artifact);
  return {
    fileName: buildFileName(artifact.title, extension),
    mimeType,
    source: { text: artifact.content },
  };
}
