// SCAFFOLD
export function ArtifactViewerScreen(): null {
  return null;
}
