import { expect, test } from './fixtures';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('upgrading and renewing replace the Pro credits and appear in the history', async ({
  page,
  account,
}) => {
  await page.goto('/credits');

  await pressButton(page, 'Upgrade to Pro');
  await pressButton(page, 'Pay');
  await pressButton(page, 'Manage plan');
  await pressButton(page, 'Renew now');
  await pressButton(page, 'Credit history');

  await expect(page.getByText('Unused Pro credits expired')).toBeVisible();
  expect(await account.getBalance()).toBe(5_500);
});

test('a refused payment leaves the plan unchanged and says so', async ({ page, account }) => {
  await page.goto('/credits');

  await pressButton(page, 'Upgrade to Pro');
  await pressButton(page, 'Refuse the payment');

  await expect(page.getByText('The payment didn’t go through.')).toBeVisible();
  expect(await account.getBalance()).toBe(500);
});
