import { chunk } from 'es-toolkit/array/chunk';
import { memo, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

const GROUP_SIZE = 16;
const ITEMS_PER_MOUNT_STEP = 12 * GROUP_SIZE;

interface MemoizedItemsProps<Item> {
  items: Item[];
  /** Must keep its identity between renders. */
  renderItem: (item: Item) => ReactNode;
  groupStyle?: ViewStyle;
}

/**
 * Renders `items` with positional keys, in groups that React and the layout engine skip while their
 * items are unchanged. Many items mount in several steps, so that input is handled in between.
 */
export function MemoizedItems<Item>({ items, ...props }: MemoizedItemsProps<Item>): ReactElement[] {
  const [itemLimit, setItemLimit] = useState(ITEMS_PER_MOUNT_STEP);
  const isLimitReached = items.length >= itemLimit;

  useEffect(() => {
    if (!isLimitReached) return;
    const timer = setTimeout(() => setItemLimit(itemLimit + ITEMS_PER_MOUNT_STEP));
    return () => clearTimeout(timer);
  }, [isLimitReached, itemLimit]);

  return chunk(items.slice(0, itemLimit), GROUP_SIZE).map((group, index) => (
    <MemoizedGroup key={index} {...props} items={group} />
  ));
}

function Group<Item>({ items, renderItem, groupStyle }: MemoizedItemsProps<Item>): ReactNode {
  return (
    <View collapsable={false} style={groupStyle}>
      {items.map((item, index) => (
        <MemoizedItem key={index} item={item} renderItem={renderItem} />
      ))}
    </View>
  );
}

function GroupItem<Item>({
  item,
  renderItem,
}: { item: Item } & Pick<MemoizedItemsProps<Item>, 'renderItem'>): ReactNode {
  return renderItem(item);
}

// `memo` drops a component's type parameter; the assertions restore it.
const MemoizedItem = memo(GroupItem) as typeof GroupItem;

const MemoizedGroup = memo(
  Group,
  (previous, next) =>
    previous.renderItem === next.renderItem &&
    previous.groupStyle === next.groupStyle &&
    previous.items.length === next.items.length &&
    previous.items.every((item, index) => item === next.items[index]),
) as typeof Group;
