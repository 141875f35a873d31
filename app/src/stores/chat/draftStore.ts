import { LIMITS } from '@keel/core';
import { focusManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { throttle } from 'es-toolkit/function/throttle';
import { z } from 'zod';
import { create } from 'zustand';
import { ChunkedStorage, saveChunkedStorages } from '../../storage/chunkedStorage';

const SAVE_INTERVAL_MS = 1_000;

/** Android cannot read a row over 2 MB back, so a longer draft stays in memory. */
const MAX_STORED_LENGTH = 2 * LIMITS.messageLength;

/**
 * - `conversation`: stored, and shown in its conversation.
 * - `new_chat`: stored, and shown in the next new chat.
 * - `memory`: never stored. This is the default, so a private chat cannot be stored by omission.
 */
const draftScopeSchema = z.enum(['conversation', 'new_chat', 'memory']);

export type DraftScope = z.output<typeof draftScopeSchema>;

/** `id` is the conversation's. */
const storedDraftSchema = z.object({ id: z.string(), scope: draftScopeSchema, text: z.string() });

type StoredDraft = z.output<typeof storedDraftSchema>;

interface Draft extends StoredDraft {
  /** Text that has left the composer but that the server has not acknowledged. */
  sentText: string;
}

const useDraftStore = create<Record<string, Draft>>(() => ({}));

let storage: ChunkedStorage<StoredDraft> | undefined;
let unsubscribeFromFocus: (() => void) | undefined;

/** After a failed write the drafts stay in memory, and the next save writes them again. */
function saveDrafts(): void {
  if (storage) saveChunkedStorages([storage]).catch(noop);
}

const scheduleSave = throttle(saveDrafts, SAVE_INTERVAL_MS, { edges: ['trailing'] });

export async function loadDrafts(): Promise<void> {
  storage = new ChunkedStorage({
    name: 'drafts',
    bucketCount: 8,
    deserialize: (line) => storedDraftSchema.parse(JSON.parse(line)),
  });
  const drafts = await storage.load().catch(() => []);
  // Timers stop in the background, where the system can end the app at any time.
  unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused || saveDrafts());
  useDraftStore.setState(
    Object.fromEntries(drafts.map((draft) => [draft.id, { ...draft, sentText: '' }])),
  );
}

export function resetDrafts(): void {
  unsubscribeFromFocus?.();
  scheduleSave.cancel();
  storage = undefined;
  useDraftStore.setState({}, true);
}

function getDraft(id: string): Draft {
  return useDraftStore.getState()[id] ?? { id, scope: 'memory', text: '', sentText: '' };
}

function getUnacknowledgedText({ sentText, text }: Draft): string {
  return [sentText, text].filter(Boolean).join('\n\n');
}

function isStored(draft: Draft): boolean {
  const length = draft.text.length + draft.sentText.length;
  return draft.scope !== 'memory' && length > 0 && length <= MAX_STORED_LENGTH;
}

function updateDraft(id: string, changes: Partial<Draft>): void {
  if (!storage) return;
  const previousDraft = getDraft(id);
  const draft = { ...previousDraft, ...changes };
  useDraftStore.setState({ [id]: draft });
  if (isStored(draft)) {
    storage.set({ id, scope: draft.scope, text: getUnacknowledgedText(draft) });
    scheduleSave();
  } else if (isStored(previousDraft)) {
    storage.delete(id);
    saveDrafts();
  }
}

export function useDraftText(conversationId: string): string {
  return useDraftStore((drafts) => drafts[conversationId]?.text ?? '');
}

export function setDraftText(conversationId: string, text: string): void {
  updateDraft(conversationId, { text });
}

export function setDraftScope(conversationId: string, scope: DraftScope): void {
  updateDraft(conversationId, { scope });
}

export function deleteDraft(conversationId: string): void {
  updateDraft(conversationId, { text: '', sentText: '' });
}

export function moveDraft(sourceId: string, targetId: string): void {
  setDraftText(targetId, getDraft(sourceId).text);
  deleteDraft(sourceId);
}

/** Moves the text left in an earlier new chat, if there is any, to `conversationId`. */
export function resumeNewChatDraft(conversationId: string): void {
  const draft = Object.values(useDraftStore.getState()).find(
    ({ id, scope, text, sentText }) =>
      id !== conversationId && scope === 'new_chat' && text !== '' && sentText === '',
  );
  if (draft) moveDraft(draft.id, conversationId);
}

/** Empties the composer. The text stays stored until `confirmSentDraft` or `restoreSentDraft`. */
export function markDraftSent(conversationId: string): void {
  updateDraft(conversationId, { text: '', sentText: getDraft(conversationId).text });
}

export function confirmSentDraft(conversationId: string): void {
  const { scope } = getDraft(conversationId);
  updateDraft(conversationId, {
    sentText: '',
    scope: scope === 'new_chat' ? 'conversation' : scope,
  });
}

/** Puts the sent text back into the composer, before anything that was typed since. */
export function restoreSentDraft(conversationId: string): void {
  const text = getUnacknowledgedText(getDraft(conversationId));
  updateDraft(conversationId, { text, sentText: '' });
}
