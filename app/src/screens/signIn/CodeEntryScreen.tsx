// SCAFFOLD
export function CodeEntryScreen(): null {
  return null;
}
