import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { loadDrafts, resetDrafts, setDraftText } from '../../stores/chat/draftStore';
import { useChatDraft } from './useChatDraft';

beforeEach(() => {
  jest.useFakeTimers();
  return loadDrafts();
});

afterEach(() => {
  resetDrafts();
  jest.useRealTimers();
});

it.each([
  { isPrivate: true, hasConversation: false, isStored: false },
  { isPrivate: true, hasConversation: true, isStored: false },
  { isPrivate: false, hasConversation: false, isStored: true },
  { isPrivate: false, hasConversation: true, isStored: true },
])(
  'stores a draft: $isStored (isPrivate $isPrivate, hasConversation $hasConversation)',
  async ({ isStored, ...chat }) => {
    const isBlankChat = !chat.hasConversation;
    renderHook(() =>
      useChatDraft({ ...chat, conversationId: 'a', isBlankChat, prefilledText: undefined }),
    );

    setDraftText('a', 'zebra42');
    await jest.advanceTimersByTimeAsync(1_000);

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries).includes('zebra42')).toBe(isStored);
  },
);
