import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import costs from '../../config/costs.json';
import modelBudget from '../../config/modelBudget.json';
import { validateConfigFiles } from './validateConfigFiles';

beforeEach(() => vi.resetModules());

it.each([
  ['costs.json', 'image', costs],
  ['modelBudget.json', 'historyMessageCount', modelBudget],
])('names %s and its key %s when the value is -5', async (fileName, key, content) => {
  const filePath = `../../config/${fileName}`;
  vi.doMock(filePath, () => ({ default: { ...content, [key]: -5 } }));
  onTestFinished(() => vi.doUnmock(filePath));

  await expect(validateConfigFiles()).rejects.toThrow(`functions/config/${fileName}: ${key}: `);
});
