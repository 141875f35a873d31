// SCAFFOLD
export function EmailSignInScreen(): null {
  return null;
}
