import { gzipSync } from 'node:zlib';
import { inspectAttachment } from '@keel/functions/attachments/inspectAttachment';
import { describe, expect, it } from 'vitest';
import { createImage } from '../../../fakes/model/media/createImage';
import { createPdf } from './createPdf';

const TEXT = 'Café notes: the “big” launch costs €40, and Zoë signs it off.\r\n';
const CONTRACT = 'The notice period is ninety days from signature.';

describe('text files', () => {
  it.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${TEXT}`)],
    ['UTF-8 padded with NUL', Buffer.from(`${TEXT}\0\0`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
    [
      'Windows-1252',
      Buffer.from(
        'Caf\xe9 notes: the \x93big\x94 launch costs \x8040, and Zo\xeb signs it off.\r\n',
        'latin1',
      ),
    ],
  ])('decodes %s', async (_name, bytes) => {
    expect(await inspectAttachment(bytes)).toMatchObject({ kind: 'text', text: TEXT });
  });

  it('decodes a Windows-1252 CSV file with few words', async () => {
    const text = 'name;city\r\nJosé;Málaga\r\nJürgen;Köln\r\n';

    expect((await inspectAttachment(Buffer.from(text, 'latin1'))).text).toBe(text);
  });

  it('decodes Shift JIS', async () => {
    const hex =
      '8da18f5482cc96da955782cd814182b182cc8e9197bf82f08f9182ab8fe382b082e982b182c682c582b78142';

    expect((await inspectAttachment(Buffer.from(hex, 'hex'))).text).toBe(
      '今週の目標は、この資料を書き上げることです。',
    );
  });

  it('detects the encoding when the first accent is far into the file', async () => {
    const bytes = Buffer.from(`${'The same line again.\n'.repeat(5_000)}Café`, 'latin1');

    expect((await inspectAttachment(bytes)).text?.slice(-4)).toBe('Café');
  });

  it.each(['BMW service notes', 'MZ is a region code', 'GIF ideas', '<?xml version="1.0"?><a/>'])(
    'reads "%s" as text although it starts like another format',
    async (text) => {
      expect(await inspectAttachment(Buffer.from(text))).toMatchObject({ kind: 'text', text });
    },
  );

  it('marks the text of a 10 MB file as truncated', async () => {
    const content = await inspectAttachment(Buffer.alloc(10 * 1024 * 1024, 'a'));

    expect([content.isTextTruncated, content.text?.length]).toEqual([true, 200_000]);
  });
});

describe('PDF files', () => {
  it('extracts the text of every page', async () => {
    const bytes = await createPdf([CONTRACT, 'Signed in Oslo.']);

    expect((await inspectAttachment(bytes)).text).toBe(`${CONTRACT}\n\nSigned in Oslo.`);
  });

  it('reads a PDF that restricts editing but opens without a password', async () => {
    const bytes = await createPdf([CONTRACT], { ownerPassword: 'owner' });

    expect((await inspectAttachment(bytes)).text).toBe(CONTRACT);
  });

  it('treats a PDF with only page numbers as a scan', async () => {
    const bytes = await createPdf(['1', '2']);

    expect(await inspectAttachment(bytes)).toMatchObject({ kind: 'pdf', text: null });
  });
});

describe('refused files', async () => {
  it.each([
    ['an empty file', Buffer.alloc(0), 'attachment_unreadable'],
    ['a truncated image', createImage('Photo').subarray(0, 5_000), 'attachment_unreadable'],
    ['a truncated PDF', (await createPdf([CONTRACT])).subarray(0, 300), 'attachment_unreadable'],
    [
      'an encrypted PDF',
      await createPdf([CONTRACT], { userPassword: 'user' }),
      'attachment_encrypted',
    ],
    ['an archive', gzipSync(TEXT), 'attachment_unsupported'],
    ['a truncated ZIP file', Buffer.from('PK\x03\x04\x14\0\0\0\x08\0'), 'attachment_unsupported'],
    ['one byte over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), 'attachment_too_large'],
  ])('names the cause for %s', async (_name, bytes, code) => {
    await expect(inspectAttachment(bytes)).rejects.toMatchObject({ code });
  });
});
