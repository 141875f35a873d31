import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import {
  confirmSentDraft,
  loadDrafts,
  markDraftSent,
  resetDrafts,
  restoreSentDraft,
  resumeNewChatDraft,
  setDraftScope,
  setDraftText,
  useDraftText,
} from './draftStore';

beforeEach(async () => {
  jest.useFakeTimers();
  await loadDrafts();
});

afterEach(() => {
  resetDrafts();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

function getDraftText(conversationId: string): string {
  const { result, unmount } = renderHook(() => useDraftText(conversationId));
  unmount();
  return result.current;
}

async function restartApp() {
  await jest.advanceTimersByTimeAsync(1_000);
  resetDrafts();
  await loadDrafts();
}

async function readStorage() {
  await jest.advanceTimersByTimeAsync(1_000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('restores the draft of a conversation after a restart', async () => {
  setDraftScope('a', 'conversation');
  setDraftText('a', 'Line one\nLine two');

  await restartApp();

  expect(getDraftText('a')).toBe('Line one\nLine two');
});

it('saves a draft at once when the app leaves the foreground', async () => {
  setDraftScope('a', 'conversation');
  setDraftText('a', 'Last words');

  focusManager.setFocused(false);
  resetDrafts();
  await loadDrafts();

  expect(getDraftText('a')).toBe('Last words');
});

it('keeps a paste that exceeds the size of a storage row in memory only', async () => {
  setDraftScope('a', 'conversation');

  setDraftText('a', '目'.repeat(700_000));

  expect([getDraftText('a').length, await readStorage()]).toEqual([700_000, '[]']);
});

it('starts without drafts when their rows cannot be read', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  await restartApp();

  expect(getDraftText('a')).toBe('');
});

it('does not store a draft whose scope was never set', async () => {
  setDraftText('a', 'zebra42');

  expect(await readStorage()).not.toContain('zebra42');
});

it('erases a stored draft when its scope becomes memory', async () => {
  setDraftScope('a', 'new_chat');
  setDraftText('a', 'zebra42');
  expect(await readStorage()).toContain('zebra42');

  setDraftScope('a', 'memory');

  expect(await readStorage()).not.toContain('zebra42');
});

it('moves the draft of an earlier new chat to the next one', () => {
  setDraftScope('a', 'new_chat');
  setDraftText('a', 'An idea');

  resumeNewChatDraft('b');

  expect([getDraftText('a'), getDraftText('b')]).toEqual(['', 'An idea']);
});

it('does not move a private draft to the next new chat', () => {
  setDraftText('a', 'zebra42');

  resumeNewChatDraft('b');

  expect(getDraftText('b')).toBe('');
});

it('restores unacknowledged text after a restart', async () => {
  setDraftScope('a', 'conversation');
  setDraftText('a', 'Hi');
  markDraftSent('a');

  await restartApp();

  expect(getDraftText('a')).toBe('Hi');
});

it('erases acknowledged text', async () => {
  setDraftScope('a', 'conversation');
  setDraftText('a', 'Hi');
  markDraftSent('a');

  confirmSentDraft('a');
  await restartApp();

  expect(getDraftText('a')).toBe('');
});

it('puts rejected text before the text typed since', () => {
  setDraftText('a', 'First');
  markDraftSent('a');
  setDraftText('a', 'Second');

  restoreSentDraft('a');

  expect(getDraftText('a')).toBe('First\n\nSecond');
});
