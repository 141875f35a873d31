const MIN_CHUNK_LINE_COUNT = 12;
const MAX_CHUNK_LINE_COUNT = 60;
const MULTILINE_STRING_DELIMITERS = ['"""', "'''", '`'];

/**
 * Returns a function that splits code into chunks of whole lines, each highlighted separately. When
 * its `code` extends the previous one, it scans only the last chunk.
 */
export function createCodeSplitter(): (code: string) => string[] {
  let finalCode = '';
  let finalChunks: string[] = [];
  return function splitCode(code) {
    if (code.slice(0, finalCode.length) !== finalCode) {
      finalCode = '';
      finalChunks = [];
    }
    let finalOffset = finalCode.length;
    let lines: string[] = [];
    for (const line of code.slice(finalOffset).split('\n')) {
      if (isChunkComplete(lines)) {
        const chunk = lines.join('\n');
        finalChunks.push(chunk);
        finalOffset += chunk.length + 1;
        lines = [];
      }
      lines.push(line);
    }
    finalCode = code.slice(0, finalOffset);
    return [...finalChunks, lines.join('\n')];
  };
}

/** A chunk avoids ending inside a multiline string or comment, which would lose its colour. */
function isChunkComplete(lines: string[]): boolean {
  if (lines.length < MIN_CHUNK_LINE_COUNT) return false;
  if (lines.length >= MAX_CHUNK_LINE_COUNT) return true;
  const chunk = lines.join('\n');
  const isInComment = chunk.lastIndexOf('/*') > chunk.lastIndexOf('*/');
  const isInString = MULTILINE_STRING_DELIMITERS.some(
    (delimiter) => chunk.split(delimiter).length % 2 === 0,
  );
  return !isInComment && !isInString;
}
