import {
  closeSheet,
  getSheet,
  launchApp,
  openPath,
  pressControl,
  signInWithSampleGoals,
  type Scenario,
} from '../scenario';

export const goalScenarios: Record<string, Scenario> = {
  async tasks(page, inspect) {
    await signInWithSampleGoals(page);
    await launchApp(page);
    await openPath(page, '/today');
    await inspect('tasks/today', 'Easy 5 km run');

    await pressControl(page, 'Reschedule');
    await inspect('tasks/reschedule', getSheet(page, 'Move 1 overdue task'));
    await closeSheet(page);

    await pressControl(page, 'Add task');
    await inspect('tasks/add', getSheet(page, 'New task'));
    await pressControl(page, 'Pick a date', 'radio');
    await inspect('tasks/date-picker', getSheet(page, 'Pick a date'));
    await closeSheet(page);
    await closeSheet(page);

    await pressControl(page, 'Review 20 flashcards');
    await inspect('tasks/edit', getSheet(page, 'Edit task'));
    await pressControl(page, 'Repeat');
    await inspect('tasks/repeat', getSheet(page, 'Repeat'));
    await pressControl(page, 'Chosen days', 'radio');
    await page.getByRole('group', { name: 'Days of the week' }).scrollIntoViewIfNeeded();
    await inspect('tasks/weekdays', page.getByRole('group', { name: 'Days of the week' }));
    await pressControl(page, 'Goal');
    await inspect('tasks/goal-picker', getSheet(page, 'Choose a goal'));
    await closeSheet(page);
    await closeSheet(page);

    await pressControl(page, 'Upcoming', 'radio');
    await inspect('tasks/upcoming', 'Book the exam');
    await pressControl(page, 'Anytime', 'radio');
    await inspect('tasks/anytime', 'Renew the passport');

    await openPath(page, '/review');
    await inspect('tasks/weekly-review', 'Goals this week');
    await pressControl(page, 'Move to tomorrow');
    await inspect('tasks/undo-toast', 'Moved to tomorrow');
  },

  async goals(page, inspect) {
    await signInWithSampleGoals(page);
    await launchApp(page);
    await openPath(page, '/goals');
    await inspect('goals/active', 'Pass Spanish B1');
    await pressControl(page, 'Done', 'radio');
    await inspect('goals/done', 'File last year’s taxes');

    await pressControl(page, 'New goal');
    await pressControl(page, 'Save goal');
    await inspect('goals/editor-invalid', page.getByRole('alert'));
    await page.getByRole('textbox', { name: 'Goal' }).fill('Write a book');
    await pressControl(page, 'Back');
    await inspect('goals/editor-discard', getSheet(page, 'Discard your changes?'));
    await pressControl(page, 'Keep editing');
    await pressControl(page, 'Save goal');
    await inspect('goals/detail-new', 'No tasks yet');

    await pressControl(page, 'Back');
    await pressControl(page, 'Active', 'radio');
    await page.getByRole('button', { name: /Launch the beta/ }).click();
    await inspect('goals/detail', 'Choose a price');
    await pressControl(page, 'Discuss with assistant');
    await inspect('goals/chat', 'Is my plan realistic?');
    await pressControl(page, 'Back');
    await pressControl(page, 'Goal options');
    await inspect('goals/menu', 'Drop goal');
    await pressControl(page, 'Delete goal');
    await inspect('goals/delete', getSheet(page, 'Delete this goal?'));
    await closeSheet(page);
    await pressControl(page, 'Goal options');
    await pressControl(page, 'Finish goal');
    await inspect('goals/finished', getSheet(page, 'You did it'));
  },
};
