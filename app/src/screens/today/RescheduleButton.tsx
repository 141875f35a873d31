import type { Task } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getDueDateShortcuts } from '../../components/goals/dateShortcuts';
import { rescheduleTasksWithUndo } from '../../components/goals/tasks/taskCommands';
import { MenuSheet } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../formatting/counts';
import { formatLongDate } from '../../formatting/dates';
import { useToday } from '../../stores/goals/clock';

/** Moves all of `tasks` to one date, with a single Undo. */
export function RescheduleButton({ tasks }: { tasks: readonly Task[] }): ReactElement {
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsMenuOpen(true)} style={styles.button}>
        <Text variant="small" color="accentText">
          Reschedule
        </Text>
      </Touchable>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={`Move ${formatCount(tasks.length, 'overdue task')}`}
        items={getDueDateShortcuts(today).map((shortcut) => ({
          label: shortcut.label,
          description: formatLongDate(shortcut.date),
          icon: 'calendar-outline',
          onPress: () => rescheduleTasksWithUndo(tasks, shortcut),
        }))}
      />
    </>
  );
}

// The padding aligns the label with the section title beside it.
const styles = StyleSheet.create({ button: { justifyContent: 'center', paddingTop: 8 } });
