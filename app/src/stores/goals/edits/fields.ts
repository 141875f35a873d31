import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

/** Returns the `changes` that differ from `record`. Writing the rest could undo another device's edit. */
export function getChangedFields<Fields extends object>(
  record: NoInfer<Fields>,
  changes: Partial<Fields>,
): Partial<Fields> {
  return pickBy(
    changes,
    (value, name) => value !== undefined && !isEqual(value, record[name as keyof Fields]),
  );
}

/** Trims optional text, and returns null for blank text. Undefined means "unchanged" and is kept. */
export function normalizeOptionalText(text: string | null | undefined): string | null | undefined {
  return typeof text === 'string' ? text.trim() || null : text;
}
