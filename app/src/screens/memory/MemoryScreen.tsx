import type { ListedMemoryItem } from '@keel/core';
import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { refreshMemoryItems } from '../../api/memory';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SearchField } from '../../components/SearchField';
import { SkeletonList } from '../../components/Skeleton';
import { DeleteAllButton } from './DeleteAllButton';
import { MemoryCard } from './MemoryCard';
import { MemoryEditorSheet } from './MemoryEditorSheet';
import { MemoryItemMenu } from './MemoryItemMenu';
import { PauseMemorySwitch } from './PauseMemorySwitch';
import { useFilteredMemoryItems } from './useFilteredMemoryItems';

export function MemoryScreen(): ReactElement {
  const [searchInput, setSearchInput] = useState('');
  const [menu, setMenu] = useState<{ item: ListedMemoryItem; isOpen: boolean }>();
  const [isAdding, setIsAdding] = useState(false);
  const searchText = searchInput.trim();
  const { query, items } = useFilteredMemoryItems(searchText);
  // The drawer keeps this screen mounted while chats add items in the background.
  useFocusEffect(refreshMemoryItems);

  const emptyState = searchText ? (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No matches"
      message="Try another word."
    />
  ) : (
    <EmptyState
      icon="sparkles-outline"
      title="Nothing remembered yet"
      message="As you chat, Keel notes your projects and preferences here."
    />
  );

  return (
    <Screen
      navigationButton="menu"
      headerRight={<DeleteAllButton isVisible={searchText === '' && items.length > 0} />}
    >
      <PagedList
        query={query}
        items={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <MemoryCard item={item} onPress={() => setMenu({ item, isOpen: true })} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title="Memory" />
            <PauseMemorySwitch />
            <View style={styles.search}>
              <SearchField
                label="Search memory"
                value={searchInput}
                onChangeText={setSearchInput}
              />
            </View>
          </View>
        }
        emptyState={emptyState}
        skeleton={<SkeletonList variant="card" count={4} />}
      />
      <FloatingButton label="Add memory" icon="add" onPress={() => setIsAdding(true)} />
      {menu && <MemoryItemMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
      {isAdding && <MemoryEditorSheet onClosed={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
  search: { paddingTop: 8 },
});
