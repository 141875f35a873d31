import { expect, getButton, test } from './fixtures';

test('upgrading and renewing replace the Pro credits and appear in the history', async ({
  page,
  account,
}) => {
  await page.goto('/credits');

  await getButton(page, 'Upgrade to Pro').click();
  await getButton(page, 'Pay').click();
  await getButton(page, 'Manage plan').click();
  await getButton(page, 'Renew now').click();
  await getButton(page, 'Credit history').click();

  await expect(page.getByText('Unused Pro credits expired')).toBeVisible();
  expect(await account.getBalance()).toBe(5_500);
});

test('a refused payment leaves the plan unchanged and shows an error', async ({
  page,
  account,
}) => {
  await page.goto('/credits');

  await getButton(page, 'Upgrade to Pro').click();
  await getButton(page, 'Refuse the payment').click();

  await expect(page.getByText('The payment didn’t go through.')).toBeVisible();
  expect(await account.getBalance()).toBe(500);
});
