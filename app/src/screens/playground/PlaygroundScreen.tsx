import { FlashList } from '@shopify/flash-list';
import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTemplates } from '../../api/templates';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonList } from '../../components/Skeleton';
import { layout } from '../../theme';
import { TemplateGridRow } from './TemplateGridRow';
import { buildTemplateRows, listCategories } from './templateRows';

/** No category is empty text, so this value cannot collide with one. */
const ALL_CATEGORIES = '';
const MIN_COLUMN_WIDTH = 150;
const MAX_COLUMN_COUNT = 3;

export function PlaygroundScreen(): ReactElement {
  const query = useTemplates();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clamp(
    Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
    1,
    MAX_COLUMN_COUNT,
  );

  const templates = query.data ?? [];
  const rows = buildTemplateRows(templates, {
    selectedCategory: category === ALL_CATEGORIES ? null : category,
    searchText,
    columnCount,
  });
  const categoryOptions = [
    { value: ALL_CATEGORIES, label: 'All' },
    ...listCategories(templates).map((name) => ({ value: name, label: name })),
  ];

  function clearFilters(): void {
    setSearchText('');
    setCategory(ALL_CATEGORIES);
  }

  return (
    <Screen navigationButton="menu">
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === 'category' ? (
            <SectionLabel style={styles.category}>{row.category}</SectionLabel>
          ) : (
            <TemplateGridRow templates={row.templates} tone={row.tone} columnCount={columnCount} />
          )
        }
        ListHeaderComponent={
          <>
            <ScreenTitle title="Playground" />
            <View style={styles.filters}>
              <SearchField
                label="Search templates"
                value={searchText}
                onChangeText={setSearchText}
              />
              {templates.length > 0 && (
                <ChipRow
                  label="Category"
                  options={categoryOptions}
                  value={category}
                  onChange={setCategory}
                />
              )}
            </View>
          </>
        }
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<SkeletonList variant="card" count={4} />}>
            {() => (
              <EmptyState
                icon="search-outline"
                tone="neutral"
                title="No templates match"
                message="Try another word or category."
                action={{ label: 'Show all', onPress: clearFilters }}
              />
            )}
          </QueryContent>
        }
        refreshControl={<PullToRefresh onRefresh={() => query.refetch({ throwOnError: true })} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: layout.gutter, paddingBottom: 12 },
  filters: { gap: 8 },
  category: { paddingTop: 8, paddingBottom: 12 },
});
