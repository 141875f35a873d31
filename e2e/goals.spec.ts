import type { Locator, Page } from '@playwright/test';
import { buildGoal, buildTask, seedGoals } from '../dev/testing/goalFixtures';
import { expect, firestore, openDrawerItem, test } from './fixtures';

async function expectTaskOrder(page: Page, expectedTitles: string[]): Promise<void> {
  const getTitles = () =>
    page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));
  await expect.poll(getTitles).toEqual(expectedTitles);
}

async function dragHandle(page: Page, handle: Locator, destination: Locator): Promise<void> {
  await handle.hover();
  const { x, y, width } = (await destination.boundingBox())!;
  await page.mouse.down();
  // The list scales a row once it has started to drag it.
  await expect.poll(async () => (await handle.boundingBox())!.width).toBeGreaterThan(width);
  await page.mouse.move(x + width / 2, y, { steps: 20 });
  await expect.poll(async () => (await destination.boundingBox())!.y).toBeGreaterThan(y + 40);
  await page.mouse.up();
}

test(
  'shows 50% after the second of four tasks is completed',
  { tag: '@acceptance-7' },
  async ({ page, account }) => {
    const goal = buildGoal({ title: 'Launch the beta' });
    const tasks = ['List people', 'Book calls', 'Choose a price', 'Publish'].map((title, index) =>
      buildTask({ goalId: goal.id, title, done: index === 0 }),
    );
    await seedGoals(firestore, account.userId, { goals: [goal], tasks });
    await page.goto('/');
    await openDrawerItem(page, 'Goals');
    await page.getByRole('button', { name: /25%.*Launch the beta/ }).click();

    await page.getByRole('checkbox', { name: 'Book calls' }).click();

    await expect(page.getByText('50%').filter({ visible: true }).last()).toBeVisible();
    await expect(page.getByText('2 of 4 tasks')).toBeVisible();
  },
);

test('orders C, A, B after C is dragged first past the hidden B, also after a restart', async ({
  page,
  account,
}) => {
  const goal = buildGoal();
  const [taskA, taskB, taskC] = ['A', 'B', 'C'].map((title) =>
    buildTask({ goalId: goal.id, title, done: title === 'B' }),
  );
  await seedGoals(firestore, account.userId, { goals: [goal], tasks: [taskA, taskB, taskC] });
  await page.goto(`/goals/${goal.id}`);

  await dragHandle(
    page,
    page.getByTestId(`drag-handle-${taskC.id}`),
    page.getByTestId(`drag-handle-${taskA.id}`),
  );
  await expectTaskOrder(page, ['C', 'A']);
  await page.reload();
  await page.getByRole('button', { name: '1 done' }).click();
  await page.getByRole('checkbox', { name: 'B' }).click();

  await expect(page.getByText('0 of 3 tasks')).toBeVisible();
  await expectTaskOrder(page, ['C', 'A', 'B']);
});

test('creates a goal and adds several tasks without losing the input focus', async ({
  page,
  account: _account,
}) => {
  await page.goto('/goals');
  await page.getByRole('button', { name: 'New goal' }).click();
  await page.getByRole('textbox', { name: 'Goal' }).fill('Run a half marathon');
  await page.getByRole('button', { name: 'Save goal' }).click();
  await page.getByRole('button', { name: 'Add a task' }).click();

  for (const title of ['Buy shoes', 'Run 5 km', 'Enter a race']) {
    await expect(page.getByRole('textbox', { name: 'Task' })).toBeFocused();
    await page.keyboard.insertText(title);
    await page.keyboard.press('Enter');
    await expect(page.getByText(`Added “${title}”`)).toBeVisible();
  }
  await page.keyboard.press('Escape');

  await expectTaskOrder(page, ['Buy shoes', 'Run 5 km', 'Enter a race']);
});

test('renders only a window of a goal with 300 tasks', async ({ page, account }) => {
  const goal = buildGoal();
  const tasks = Array.from({ length: 300 }, (_, index) =>
    buildTask({ goalId: goal.id, title: `Task ${index}` }),
  );
  await seedGoals(firestore, account.userId, { goals: [goal], tasks });

  await page.goto(`/goals/${goal.id}`);

  await expect(page.getByText('0 of 300 tasks')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Task 12', exact: true })).toBeAttached();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('moves a task from Due today to Overdue at local midnight', async ({ page, account }) => {
    await seedGoals(firestore, account.userId, { tasks: [buildTask({ dueDate: '2026-03-10' })] });
    await page.clock.install({ time: '2026-03-10T23:30:00-07:00' });
    await page.goto('/today');
    await expect(page.getByRole('heading', { name: 'Due today', exact: true })).toBeVisible();

    await page.clock.fastForward('31:00');

    await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
    await expect(page.getByText('Wednesday, March 11')).toBeVisible();
  });
});
