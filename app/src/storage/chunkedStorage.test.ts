import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';
import { ChunkedStorage, saveChunkedStorages } from './chunkedStorage';

const createStorage = () => new ChunkedStorage({ name: 'notes', bucketCount: 8 });

async function createSavedStorage(items) {
  const storage = createStorage();
  for (const item of items) storage.set(item);
  await saveChunkedStorages([storage]);
  return storage;
}

describe('ChunkedStorage', () => {
  it('restores text with line breaks and emoji', async () => {
    const item = { id: 'a', text: '目标\n🎯' };
    await createSavedStorage([item]);

    expect(await createStorage().load()).toEqual([item]);
  });

  it('keeps the loaded items of a row when one is deleted', async () => {
    await createSavedStorage(range(50).map((index) => ({ id: `${index}` })));
    const storage = createStorage();
    await storage.load();

    storage.delete('7');
    await saveChunkedStorages([storage]);

    expect(await createStorage().load()).toHaveLength(49);
  });

  it('skips a truncated line and keeps the others', async () => {
    await AsyncStorage.setItem('account/notes/1', '{"id":"a"}\n{"id":"');
    const storage = createStorage();

    const items = await storage.load();

    expect([items, storage.hasUnreadableItems]).toEqual([[{ id: 'a' }], true]);
  });

  it('writes only the row of a changed item', async () => {
    const storage = await createSavedStorage(range(50).map((index) => ({ id: `${index}` })));

    storage.set({ id: '7', text: 'Changed' });
    await saveChunkedStorages([storage]);

    expect(AsyncStorage.multiSet.mock.lastCall[0]).toHaveLength(1);
  });

  it('writes the changes of a failed save with the next one', async () => {
    const storage = createStorage();
    storage.set({ id: 'a' });
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk is full'));
    await expect(saveChunkedStorages([storage])).rejects.toThrow('Disk is full');

    await saveChunkedStorages([storage]);

    expect(await createStorage().load()).toEqual([{ id: 'a' }]);
  });
});
