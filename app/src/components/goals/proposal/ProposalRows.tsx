import type { ProposalRow } from '@keel/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../stores/goals/clock';
import { useGoalSyncState } from '../../../stores/goals/goalSync';
import { useTask } from '../../../stores/goals/taskHooks';
import { opacities } from '../../../theme';
import { Checkbox } from '../../Checkbox';
import { Text } from '../../Text';
import { toggleTask } from '../tasks/taskCommands';
import { describeAcceptedTask, describePendingRow, getStaleReason } from './proposalText';

interface PendingRowProps {
  row: ProposalRow;
  isSelected: boolean;
  onToggle: () => void;
}

export function PendingRow({ row, isSelected, onToggle }: PendingRowProps): ReactElement {
  const today = useToday();
  const task = useTask(row.taskId);
  const hasSynced = useGoalSyncState().status === 'ready';
  const staleReason = getStaleReason(row, task, hasSynced);
  const title = task?.title ?? row.title;
  return (
    <RowLayout
      title={title}
      details={staleReason ?? describePendingRow(row, today)}
      isMuted={!isSelected}
    >
      <View style={staleReason !== null && styles.stale}>
        <Checkbox
          shape="square"
          label={title}
          isChecked={isSelected}
          disabled={staleReason !== null}
          onChange={onToggle}
        />
      </View>
    </RowLayout>
  );
}

/** The task itself, which can be completed here. A deselected or deleted task renders nothing. */
export function AcceptedRow({ taskId }: { taskId: string }): ReactElement | null {
  const today = useToday();
  const task = useTask(taskId);
  if (!task) return null;
  return (
    <RowLayout title={task.title} details={describeAcceptedTask(task, today)} isMuted={task.done}>
      <Checkbox label={task.title} isChecked={task.done} onChange={() => toggleTask(task)} />
    </RowLayout>
  );
}

interface RowLayoutProps {
  title: string;
  details: string;
  isMuted: boolean;
  children: ReactNode;
}

function RowLayout({ title, details, isMuted, children }: RowLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      {children}
      <View style={styles.text}>
        <Text color={isMuted ? 'textMuted' : 'text'}>{title}</Text>
        {!!details && (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  text: { flex: 1 },
  stale: { opacity: opacities.disabled },
});
