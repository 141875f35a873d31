import { useRef, type ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** When defined, the item is a radio, with a checkmark when true. */
  isSelected?: boolean;
  disabled?: boolean;
  /** Runs after the menu has closed, so it can open another sheet or a system picker. */
  onPress: () => void;
}

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  items: readonly MenuItem[];
}

export function MenuSheet({ items, ...props }: MenuSheetProps): ReactElement {
  const pressedItemRef = useRef<MenuItem>(null);

  function selectItem(item: MenuItem): void {
    pressedItemRef.current = item;
    props.onClose();
  }

  function runPressedItem(): void {
    pressedItemRef.current?.onPress();
    pressedItemRef.current = null;
  }

  return (
    <Sheet {...props} onClosed={runPressedItem}>
      {items.map((item, index) => (
        <ListRow
          key={index}
          role={item.isSelected === undefined ? 'button' : 'radio'}
          aria-checked={item.isSelected}
          title={item.label}
          subtitle={item.description}
          color={item.isDestructive ? 'danger' : 'text'}
          leading={<IconTile icon={item.icon} tone={item.isDestructive ? 'danger' : 'neutral'} />}
          trailing={item.isSelected && <Icon name="checkmark" color="accentText" />}
          disabled={item.disabled}
          onPress={() => selectItem(item)}
        />
      ))}
    </Sheet>
  );
}
