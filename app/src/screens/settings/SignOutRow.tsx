import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toastStore';
import { signOut } from '../../session/session';
import { getUnsyncedEditCount } from '../../stores/goals/goalStore';

export function SignOutRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    setIsConfirming(false);
    signOut().catch(showErrorToast);
  }

  function requestSignOut(): void {
    if (getUnsyncedEditCount() > 0) setIsConfirming(true);
    else confirmSignOut();
  }

  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" hasDivider onPress={requestSignOut} />
      <ConfirmSheet
        title="Sign out and lose changes?"
        message="Some changes to your goals and tasks are only on this phone. Connect to the internet first to keep them."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmSignOut}
      />
    </>
  );
}
