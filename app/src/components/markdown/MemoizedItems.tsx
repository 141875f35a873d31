import { chunk } from 'es-toolkit';
import { memo, type ReactElement, type ReactNode } from 'react';

const GROUP_SIZE = 24;

interface MemoizedItemsProps<Item> {
  items: Item[];
  /** Must keep its identity between renders. */
  renderItem: (item: Item) => ReactNode;
}

/** Renders `items` with positional keys, in groups that React skips while their items are unchanged. */
export function MemoizedItems<Item>({
  items,
  renderItem,
}: MemoizedItemsProps<Item>): ReactElement[] {
  return chunk(items, GROUP_SIZE).map((group, index) => (
    <MemoizedGroup key={index} items={group} renderItem={renderItem} />
  ));
}

function Group<Item>({ items, renderItem }: MemoizedItemsProps<Item>): ReactNode {
  return items.map((item, index) => (
    <MemoizedItem key={index} item={item} renderItem={renderItem} />
  ));
}

function GroupItem<Item>({
  item,
  renderItem,
}: {
  item: Item;
  renderItem: (item: Item) => ReactNode;
}): ReactNode {
  return renderItem(item);
}

// `memo` drops a component's type parameter; the assertions restore it.
const MemoizedItem = memo(GroupItem) as typeof GroupItem;

const MemoizedGroup = memo(
  Group,
  (previous, next) =>
    previous.renderItem === next.renderItem &&
    previous.items.length === next.items.length &&
    previous.items.every((item, index) => item === next.items[index]),
) as typeof Group;
