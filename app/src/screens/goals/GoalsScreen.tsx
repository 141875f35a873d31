// SCAFFOLD
export function GoalsScreen(): null {
  return null;
}
