import { ApiError } from '@keel/core';

/** A PDF with less text than this on an average page is a scan with a watermark or page numbers. */
const MIN_CHARACTERS_PER_PAGE = 20;

/** Returns the text of a PDF, up to the first page past `maxLength`, or null if it is a scan. */
export async function extractPdfText(bytes: Buffer, maxLength: number): Promise<string | null> {
  const { getDocumentProxy } = await import('unpdf');
  try {
    // PDF.js takes ownership of the array, so it gets a copy.
    const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
    try {
      let text = '';
      let pageCount = 0;
      while (pageCount < pdf.numPages && text.length <= maxLength) {
        pageCount += 1;
        const { items } = await (await pdf.getPage(pageCount)).getTextContent();
        const runs = items.filter((item) => 'str' in item);
        text += `${runs.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('')}\n\n`;
      }
      return text.length < pageCount * MIN_CHARACTERS_PER_PAGE ? null : text.trim();
    } finally {
      await pdf.loadingTask.destroy();
    }
  } catch (error) {
    throw (error as Error).name === 'PasswordException'
      ? new ApiError('attachment_encrypted', 'base64Content: the PDF requires a password')
      : new ApiError('attachment_unreadable', 'base64Content: the PDF cannot be parsed');
  }
}
