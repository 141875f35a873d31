// SCAFFOLD
export function GoalSetupScreen(): null {
  return null;
}
