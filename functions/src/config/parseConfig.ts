import { z } from 'zod';

/** Parses `value`, or throws an error that names `sourceName` and each invalid key. */
export function parseConfig<Schema extends z.ZodType>(
  sourceName: string,
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Error(`Invalid configuration in ${sourceName}: ${formatIssues(result.error)}`);
}

export function formatIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length ? `${z.core.toDotPath(path)}: ${message}` : message))
    .join('; ');
}
