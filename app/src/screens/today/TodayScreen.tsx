import { addCalendarDays } from '@keel/core';
import { useState, type ReactElement } from 'react';
import { ChipRow } from '../../components/ChipRow';
import { FloatingButton } from '../../components/FloatingButton';
import { AddTaskSheet } from '../../components/goals/tasks/AddTaskSheet';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { formatLongDate } from '../../formatting/dates';
import { useToday } from '../../stores/goals/clock';
import { AnytimeList, UpcomingList } from './LaterLists';
import { TodayList } from './TodayList';

const VIEW_OPTIONS = [
  { value: 'Today', label: 'Today' },
  { value: 'Upcoming', label: 'Upcoming' },
  { value: 'Anytime', label: 'Anytime' },
] as const;

type ViewName = (typeof VIEW_OPTIONS)[number]['value'];

export function TodayScreen(): ReactElement {
  const today = useToday();
  const [viewName, setViewName] = useState<ViewName>('Today');
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const { List, defaultDueDate } = {
    Today: { List: TodayList, defaultDueDate: today },
    Upcoming: { List: UpcomingList, defaultDueDate: addCalendarDays(today, 1) },
    Anytime: { List: AnytimeList, defaultDueDate: null },
  }[viewName];

  return (
    <Screen navigationButton="menu">
      <List
        header={
          <>
            <ScreenTitle title={viewName} subtitle={formatLongDate(today)} />
            <ChipRow
              label="Tasks to show"
              options={VIEW_OPTIONS}
              value={viewName}
              onChange={setViewName}
            />
          </>
        }
      />
      <FloatingButton label="Add task" icon="add" onPress={() => setIsAddSheetOpen(true)} />
      <AddTaskSheet
        isOpen={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        defaults={{ dueDate: defaultDueDate }}
      />
    </Screen>
  );
}
