import { attempt } from 'es-toolkit/util/attempt';
import type { z } from 'zod';

/** Returns undefined when `text` is missing, corrupt or in a format that `schema` does not accept. */
export function parseStoredJson<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | undefined {
  const [, value] = attempt((): unknown => JSON.parse(text ?? ''));
  return schema.safeParse(value).data;
}
