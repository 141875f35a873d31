import { create } from 'zustand';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** True from an account's first sign-in until the user saves or skips Goal setup. */
  isGoalSetupPending: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  isGoalSetupPending: false,
}));

export function completeGoalSetup(): void {
  useSessionStore.setState({ isGoalSetupPending: false });
}
