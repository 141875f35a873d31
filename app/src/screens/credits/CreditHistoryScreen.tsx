// SCAFFOLD
export function CreditHistoryScreen(): null {
  return null;
}
