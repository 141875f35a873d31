import type { ToolRequest } from '@keel/core';
import fc from 'fast-check';
import type { StoreFault } from '../../fakes/mediaStore/faults';
import type { Behavior } from '../../fakes/model/behavior';

export const USER_COUNT = 5;

const WEIGHT_BY_TYPE = {
  send: 30,
  sendWithAttachment: 5,
  sendAndStop: 7,
  regenerate: 10,
  edit: 5,
  extractTasks: 2,
  reviseArtifact: 3,
  poll: 12,
  deleteMedia: 3,
  deleteConversation: 4,
  deleteAccount: 1,
  sendWebhook: 6,
  createExport: 2,
  setStorageFault: 5,
  runMaintenance: 5,
};

export type OperationType = keyof typeof WEIGHT_BY_TYPE;

/** Every operation has every field, and uses those that apply to its type. */
export interface Operation {
  type: OperationType;
  userIndex: number;
  /** Selects one of the user's recent replies. */
  replyIndex: number;
  /** Runs the operation twice in parallel, with the same ids. */
  isDuplicated: boolean;
  conversation: 'existing' | 'new' | 'private';
  toolRequest: ToolRequest;
  modelBehavior: Behavior;
  storageFault: Omit<StoreFault, 'prefix'> | null;
  isMailRejected: boolean;
  subscriptionStatus: 'active' | 'cancelled' | 'ended';
  /** Time from the webhook to the end of its period. */
  periodSeconds: number;
}

const TOOL_REQUESTS: ToolRequest[] = [
  { tool: 'none' },
  { tool: 'web' },
  { tool: 'thinking' },
  { tool: 'image' },
  { tool: 'video' },
  { tool: 'artifact', kind: 'document' },
  { tool: 'artifact', kind: 'website' },
  { tool: 'audio', audio: { mode: 'script' } },
  { tool: 'audio', audio: { mode: 'description', durationSec: 60 } },
  { tool: 'audio', audio: { mode: 'sound_effect', durationSec: 2 } },
];

const MODEL_FAULTS: Behavior[] = [
  { ending: 'drop' },
  { ending: 'none' },
  { ending: 'stall' },
  { ending: 'length' },
  { refusal: 'I can’t help with that.' },
  { status: 429 },
  { status: 429, retryAfterMs: 50 },
  { status: 500 },
];

const STORAGE_FAULTS: Operation['storageFault'][] = [
  { fail: true },
  { fail: true, isApplied: true },
  { delayMs: 300 },
];

const operationArbitrary: fc.Arbitrary<Operation> = fc.record({
  type: fc.oneof(
    ...Object.entries(WEIGHT_BY_TYPE).map(([type, weight]) => ({
      arbitrary: fc.constant(type as OperationType),
      weight,
    })),
  ),
  userIndex: fc.nat(USER_COUNT - 1),
  replyIndex: fc.nat(2),
  isDuplicated: fc.constantFrom(true, false, false, false, false),
  conversation: fc.constantFrom('existing', 'existing', 'new', 'private'),
  toolRequest: fc.constantFrom(...TOOL_REQUESTS),
  modelBehavior: fc.oneof(fc.constant({}), fc.constant({}), fc.constantFrom(...MODEL_FAULTS)),
  storageFault: fc.oneof(fc.constant(null), fc.constantFrom(...STORAGE_FAULTS)),
  isMailRejected: fc.boolean(),
  subscriptionStatus: fc.constantFrom('active', 'active', 'cancelled', 'ended'),
  periodSeconds: fc.constantFrom(10, 40, 3_600),
});

/** Returns the same operations for the same `seed`. Their interleaving still varies. */
export function generateOperations(seed: number, operationCount: number): Operation[] {
  return fc.sample(operationArbitrary, { seed, numRuns: operationCount, unbiased: true });
}
