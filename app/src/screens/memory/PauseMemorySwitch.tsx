import type { ReactElement } from 'react';
import { useUpdateUser, useUser } from '../../api/account';
import { SwitchRow } from '../../components/SwitchRow';
import { showErrorToast } from '../../components/toastStore';

export function PauseMemorySwitch(): ReactElement {
  const { data: user } = useUser();
  const updateUser = useUpdateUser();
  return (
    <SwitchRow
      title="Pause memory"
      subtitle="Keel keeps these and learns nothing new"
      value={user?.memoryPaused ?? false}
      disabled={!user}
      onChange={(memoryPaused) => updateUser.mutate({ memoryPaused }, { onError: showErrorToast })}
    />
  );
}
