export const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

/** Returns the key of each `{key}` in `pattern`. */
export function findPlaceholderKeys(pattern: string): string[] {
  return (pattern.match(PLACEHOLDER_PATTERN) ?? []).map((placeholder) => placeholder.slice(1, -1));
}
