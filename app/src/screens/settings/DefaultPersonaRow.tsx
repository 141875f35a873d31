import { useState, type ReactElement } from 'react';
import { useAppConfig, useUpdateUser, useUser } from '../../api/account';
import { parseIconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { showErrorToast } from '../../components/toastStore';

export function DefaultPersonaRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const personas = useAppConfig().data?.personas ?? [];
  const defaultKey = useUser().data?.defaultPersona;
  const { mutate: updateUser } = useUpdateUser();
  return (
    <>
      <ListRow
        icon="happy-outline"
        title="Default persona"
        value={personas.find(({ key }) => key === defaultKey)?.name}
        disabled={personas.length === 0}
        hasChevron
        hasDivider
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title="Start new chats with"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={personas.map(({ key, name, description, icon }) => ({
          label: name,
          description,
          icon: parseIconName(icon),
          isSelected: key === defaultKey,
          onPress: () => updateUser({ defaultPersona: key }, { onError: showErrorToast }),
        }))}
      />
    </>
  );
}
