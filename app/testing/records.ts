import {
  DEFAULT_MESSAGE_FIELDS,
  type AppConfig,
  type Conversation,
  type ListedMemoryItem,
  type Message,
  type User,
} from '@keel/core';
import { randomUUID } from 'expo-crypto';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '0b6f2c1e-5d1a-4c58-9a0e-3f6d7b8c9d10',
    authId: 'test-user',
    email: 'user@example.com',
    displayName: '',
    defaultPersona: 'companion',
    credits: 500,
    plan: 'free',
    planRenewsAt: null,
    planCancelled: false,
    memoryPaused: false,
    timeZone: 'UTC',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildAppConfig(overrides: Partial<AppConfig> = {}): AppConfig {
  return {
    personas: [
      { key: 'companion', name: 'Companion', description: 'Warm', icon: 'heart-outline' },
      {
        key: 'brutally_honest',
        name: 'Brutally Honest',
        description: 'Blunt',
        icon: 'flame-outline',
      },
      {
        key: 'legal_advisor',
        name: 'Legal Advisor',
        description: 'Careful',
        icon: 'scale-outline',
      },
    ],
    creditCosts: {
      text: 1,
      webSurcharge: 2,
      thinkingSurcharge: 5,
      artifact: 3,
      audioPer30Seconds: 5,
      image: 10,
      video: 40,
    },
    toolAvailability: {
      text: true,
      web: true,
      thinking: true,
      image: true,
      video: true,
      speech: true,
      sound_effect: true,
    },
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    appleClientId: 'apple-client',
    googleClientId: 'google-client',
    checkoutPlatforms: ['ios', 'android'],
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    title: 'Pricing',
    preview: '',
    persona: 'companion',
    private: false,
    goalId: null,
    createdAt: now,
    lastMessageAt: now,
    expiresAt: null,
    deletedAt: null,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    ...DEFAULT_MESSAGE_FIELDS,
    id: randomUUID(),
    conversationId: randomUUID(),
    role: 'assistant',
    text: '',
    tool: 'none',
    persona: 'companion',
    status: 'done',
    price: 1,
    creditsCharged: 1,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildMemoryItem(overrides: Partial<ListedMemoryItem> = {}): ListedMemoryItem {
  return {
    id: randomUUID(),
    kind: 'fact',
    text: 'Has a dog.',
    pinned: false,
    origin: 'extracted',
    sourceMessageId: randomUUID(),
    sourceConversationId: randomUUID(),
    sourceConversationTitle: 'Pets',
    updatedAt: '2020-01-04T12:00:00.000Z',
    ...overrides,
  };
}
