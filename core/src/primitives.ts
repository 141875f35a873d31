import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

/** Lower-cased, because UUIDs are case-insensitive and Firestore document ids are not. */
export const idSchema = z.uuid().toLowerCase();

/** With the `u` flag, this range matches no half of a complete pair. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Trimmed user text. Half of an emoji, which UTF-8 cannot encode, becomes U+FFFD. */
export const textSchema = z
  .string()
  .overwrite((text) => text.replace(LONE_SURROGATE, '\uFFFD'))
  .trim();

/** UTC instant with millisecond precision, so that string order equals time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** Calendar date as `YYYY-MM-DD`. It has no time zone and is never converted to an instant. */
export const calendarDateSchema = z.iso.date();

/** Local time of day as `HH:mm`. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone');

export const emptySchema = z.strictObject({});

export const pageCursorSchema = z.string().max(200).optional();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9d65-2c7be0a41f93';

/** Returns the same UUID for the same `parts` on every device and server. */
export function deriveId(...parts: string[]): string {
  return createNameBasedUuid(parts.join('/'), ID_NAMESPACE);
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}
