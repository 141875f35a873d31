import { isUtf8 } from 'node:buffer';

const DETECTION_SAMPLE_BYTES = 64 * 1024;
const CONTROL_CHARACTER = /(?!\s)\p{Cc}/u;

/** Decodes a text file in the encoding that it was saved in, or returns null for binary content. */
export async function decodeText(bytes: Buffer): Promise<string | null> {
  const { detect } = await import('chardet');
  const { default: iconv } = await import('iconv-lite');
  const encoding = isUtf8(bytes) ? 'UTF-8' : detect(getDetectionSample(bytes));
  if (!encoding || !iconv.encodingExists(encoding)) return null;
  const text = iconv.decode(bytes, encoding);
  if (!text.includes('\0')) return text;
  // Fixed-width exports pad text with NUL; binary content has other control bytes too.
  const unpaddedText = text.replaceAll('\0', '');
  return encoding === 'UTF-8' && !CONTROL_CHARACTER.test(unpaddedText) ? unpaddedText : null;
}

/** Returns the bytes around the first one that is not ASCII, since ASCII fits every encoding. */
function getDetectionSample(bytes: Buffer): Buffer {
  const firstIndex = bytes.findIndex((byte) => byte > 0x7f);
  const startIndex = Math.max(0, firstIndex - DETECTION_SAMPLE_BYTES / 2);
  return bytes.subarray(startIndex, startIndex + DETECTION_SAMPLE_BYTES);
}
