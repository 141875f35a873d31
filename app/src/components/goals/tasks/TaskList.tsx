import type { Task } from '@keel/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../formatting/counts';
import { syncGoals } from '../../../stores/goals/goalSync';
import { layout } from '../../../theme';
import { PullToRefresh } from '../../PullToRefresh';
import { SectionLabel } from '../../SectionLabel';
import { CollapseToggle } from './CollapseToggle';
import { TaskRow, type TaskRowVariant } from './TaskRow';
import { useTaskSheet } from './useTaskSheet';

interface TaskSection {
  /** Unique within the list. */
  title: string;
  tasks: readonly Task[];
  /** A control at the end of the title's row. */
  action?: ReactNode;
  /** Makes the section collapsible. Its `tasks` are empty while it is collapsed. */
  collapse?: { taskCount: number; isExpanded: boolean; onToggle: () => void };
}

type ListItem = Task | TaskSection;

interface TaskListProps {
  /** A section without tasks is omitted. */
  sections: readonly TaskSection[];
  rowVariant: TaskRowVariant;
  header?: ReactNode;
  footer?: ReactNode;
  /** Renders controls below the row of a task. */
  renderTaskActions?: (task: Task) => ReactNode;
}

function isSection(item: ListItem): item is TaskSection {
  return 'tasks' in item;
}

/** A virtualised list of tasks in sections. Tapping a task opens its sheet. */
export function TaskList({
  sections,
  rowVariant,
  header,
  footer,
  renderTaskActions,
}: TaskListProps): ReactElement {
  const { openTask, taskSheet } = useTaskSheet();

  const items = sections.flatMap((section): ListItem[] => {
    const taskCount = section.collapse?.taskCount ?? section.tasks.length;
    return taskCount === 0 ? [] : [section, ...section.tasks];
  });

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (!isSection(item)) {
      return (
        <View>
          <TaskRow task={item} variant={rowVariant} onOpen={openTask} />
          {renderTaskActions?.(item)}
        </View>
      );
    }
    if (!item.collapse) {
      return (
        <View style={styles.sectionHeader}>
          <SectionLabel>{item.title}</SectionLabel>
          {item.action}
        </View>
      );
    }
    return (
      <CollapseToggle
        title={item.title}
        label={formatCount(item.collapse.taskCount, 'task')}
        isExpanded={item.collapse.isExpanded}
        onPress={item.collapse.onToggle}
      />
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (isSection(item) ? item.title : item.id)}
        getItemType={(item) => (isSection(item) ? 'section' : 'task')}
        // The default keeps the first visible row in position, and would follow it to "Done".
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<>{header}</>}
        ListFooterComponent={<>{footer}</>}
        ListFooterComponentStyle={styles.footer}
        refreshControl={<PullToRefresh onRefresh={syncGoals} />}
        contentContainerStyle={styles.content}
      />
      {taskSheet}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  content: {
    flexGrow: 1,
    paddingHorizontal: layout.gutter,
    paddingBottom: layout.floatingButtonClearance,
  },
  footer: { flexGrow: 1 },
});
