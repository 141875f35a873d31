import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { phoneSharing } from './phoneSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareDocument(fileName: string): Promise<File> {
  await phoneSharing.shareFile({ fileName, mimeType: 'text/markdown', source: { text: '# Plan' } });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it('hands the share sheet a file with the name and text', async () => {
  const file = await shareDocument('Plan.md');

  expect([file.name, await file.text()]).toEqual(['Plan.md', '# Plan']);
});

it('deletes the previous copy on the next share', async () => {
  const firstFile = await shareDocument('First.md');

  await shareDocument('Second.md');

  expect(firstFile.exists).toBe(false);
});
