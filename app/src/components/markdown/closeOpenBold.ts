/** Closes a bold span that is still arriving on the last line, so that its asterisks never show. */
export function closeOpenBold(source: string): string {
  const lastLine = source.slice(source.lastIndexOf('\n') + 1);
  const segments = lastLine.split('**');
  const openSegment = segments.at(-1) ?? '';
  const mayBeCode = source.includes('```') || lastLine.includes('`');
  if (segments.length % 2 === 1 || mayBeCode || openSegment.startsWith(' ')) return source;
  const prefix = source.slice(0, -openSegment.length - 2);
  const boldText = openSegment.replace(/\*$/, '').trimEnd();
  return boldText === '' ? prefix : `${prefix}**${boldText}**`;
}
