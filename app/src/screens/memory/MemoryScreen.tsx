// SCAFFOLD
export function MemoryScreen(): null {
  return null;
}
