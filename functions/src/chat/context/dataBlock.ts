/** Wraps `value` as JSON in a tag. Every `<` in it is escaped, so no text can close the tag. */
export function formatDataBlock(tagName: string, value: object): string {
  return `<${tagName}>${JSON.stringify(value).replaceAll('<', '\\u003c')}</${tagName}>`;
}
