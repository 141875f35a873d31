// SCAFFOLD
export function PlaygroundScreen(): null {
  return null;
}
