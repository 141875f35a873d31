import type { ReactElement } from 'react';
import { Badge } from '../../Badge';
import { Icon, type IconName } from '../../Icon';
import { IconTile } from '../../IconTile';
import { ListRow } from '../../ListRow';

interface OptionRowProps {
  name: string;
  description: string;
  icon: IconName;
  /** In credits, such as "+2". */
  price?: string;
  isSelected: boolean;
  isAvailable?: boolean;
  onPress: () => void;
}

export function OptionRow({
  name,
  description,
  icon,
  price,
  isSelected,
  isAvailable = true,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={name}
      subtitle={isAvailable ? description : 'Not available right now'}
      leading={<IconTile icon={icon} tone={isSelected ? 'accent' : 'neutral'} />}
      trailing={
        <>
          {isSelected && <Icon name="checkmark" color="accentText" />}
          {!!price && isAvailable && <Badge icon="flash" label={price} />}
        </>
      }
      disabled={!isAvailable}
      onPress={onPress}
    />
  );
}
