// SCAFFOLD
export function MediaViewerScreen(): null {
  return null;
}
