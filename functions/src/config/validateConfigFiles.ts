/** Rejects with the file and key of an invalid value. Each module validates its files as it loads. */
export async function validateConfigFiles(): Promise<void> {
  await import('./creditCosts');
  await import('./modelBudget');
  await import('./personas');
  await import('./templates');
}
