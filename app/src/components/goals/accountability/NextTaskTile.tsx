import type { Task } from '@keel/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../formatting/counts';
import { formatDueDate } from '../../../formatting/dates';
import { useToday } from '../../../stores/goals/clock';
import { createThemedStyles, radii } from '../../../theme';
import { Checkbox } from '../../Checkbox';
import { Text } from '../../Text';
import { toggleTask } from '../tasks/taskCommands';
import { joinDetails } from '../tasks/taskText';

export function NextTaskTile({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const details = joinDetails([
    task.dueDate && formatDueDate(task.dueDate, today),
    task.postponeCount > 1 && `Moved ${formatCount(task.postponeCount, 'time')}`,
  ]);

  return (
    <View style={styles.tile}>
      <Checkbox label={task.title} isChecked={false} onChange={() => toggleTask(task)} />
      <View style={styles.text}>
        <Text numberOfLines={4}>{task.title}</Text>
        <Text variant="caption" color="textSecondary">
          {details || 'Your next step'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
}));
