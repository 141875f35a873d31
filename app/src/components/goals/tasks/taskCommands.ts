import type { Task } from '@keel/core';
import { completeTask, deleteTask, reopenTask } from '../../../stores/goals/taskActions';
import { playImpactHaptic, playSuccessHaptic } from '../../haptics';
import { showToast } from '../../toastStore';

/** Completes or reopens `task`. Completing removes it from most lists, so it offers Undo. */
export function toggleTask(task: Task): void {
  if (task.done) {
    if (reopenTask(task.id)) playImpactHaptic();
    return;
  }
  completeTask(task.id);
  playSuccessHaptic();
  showToast('Task done', { label: 'Undo', onPress: () => reopenTask(task.id) });
}

export function deleteTaskWithUndo(taskId: string): void {
  showToast('Task deleted', { label: 'Undo', onPress: deleteTask(taskId) });
}
