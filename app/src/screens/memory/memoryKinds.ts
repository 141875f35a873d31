import type { MemoryKind } from '@keel/core';

export const MEMORY_KIND_LABELS: Record<MemoryKind, string> = {
  goal: 'Goal',
  project: 'Project',
  preference: 'Preference',
  fact: 'Fact',
};
