import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscussButton } from '../../components/goals/DiscussButton';
import { GoalNotFound } from '../../components/goals/GoalNotFound';
import { AddTaskSheet } from '../../components/goals/tasks/AddTaskSheet';
import { useGoalClosing } from '../../components/goals/useGoalClosing';
import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toastStore';
import type { ScreenProps } from '../../navigation/routes';
import { deleteGoal, setGoalStatus } from '../../stores/goals/goalActions';
import { useGoalSummary, type GoalSummary } from '../../stores/goals/goalHooks';
import { DeleteGoalSheet } from './DeleteGoalSheet';
import { GoalHeader } from './GoalHeader';
import { GoalTaskList } from './GoalTaskList';

/** From this many open tasks, "Add a task" is below the first screen, so the header repeats it. */
const LONG_LIST_TASK_COUNT = 5;

export function GoalDetailScreen({ route, navigation }: ScreenProps<'GoalDetail'>): ReactElement {
  const { goalId } = route.params;
  const summary = useGoalSummary(goalId);
  const [isDeleted, setIsDeleted] = useState(false);

  function deleteAndLeave(options: { keepTasks: boolean }): void {
    setIsDeleted(true);
    navigation.goBack();
    showToast('Goal deleted', { label: 'Undo', onPress: deleteGoal(goalId, options) });
  }

  if (isDeleted) return <Screen />;
  return summary ? <GoalDetail summary={summary} onDelete={deleteAndLeave} /> : <GoalNotFound />;
}

interface GoalDetailProps {
  summary: GoalSummary;
  onDelete: (options: { keepTasks: boolean }) => void;
}

function GoalDetail({ summary, onDelete }: GoalDetailProps): ReactElement {
  const { id: goalId, status } = summary.goal;
  const navigation = useNavigation();
  const { finishGoal, closingMenuItems, celebrationSheet } = useGoalClosing(summary);
  const [openSheet, setOpenSheet] = useState<'menu' | 'addTask' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openAddTaskSheet = (): void => setOpenSheet('addTask');

  function reactivateGoal(): void {
    if (setGoalStatus(goalId, 'active')) showToast('Goal is active again');
  }

  const reactivateItem: MenuItem = {
    label: 'Make active again',
    icon: 'play-outline',
    onPress: reactivateGoal,
  };
  const menuItems: MenuItem[] = [
    {
      label: 'Edit goal',
      icon: 'create-outline',
      onPress: () => navigation.navigate('GoalEditor', { goalId }),
    },
    ...(status === 'active' ? closingMenuItems : [reactivateItem]),
    {
      label: 'Delete goal',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <Screen
      headerRight={
        <>
          {summary.openTasks.length >= LONG_LIST_TASK_COUNT && (
            <IconButton icon="add" label="New task" size={26} onPress={openAddTaskSheet} />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label="Goal options"
            onPress={() => setOpenSheet('menu')}
          />
        </>
      }
    >
      <GoalTaskList
        summary={summary}
        header={<GoalHeader summary={summary} onFinish={finishGoal} />}
        onAddTask={openAddTaskSheet}
      />
      <DiscussButton chatParams={{ goalId }} />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={summary.goal.title}
        items={menuItems}
      />
      <AddTaskSheet isOpen={openSheet === 'addTask'} onClose={closeSheet} defaults={{ goalId }} />
      <DeleteGoalSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        taskCount={summary.taskCount}
        onDelete={onDelete}
      />
      {celebrationSheet}
    </Screen>
  );
}
