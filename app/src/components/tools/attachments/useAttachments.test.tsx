import { ApiError, attachmentEndpoints } from '@keel/core';
import { screen, userEvent } from '@testing-library/react-native';
import { stubEndpoint } from '../../../../testing/api';
import { renderElement } from '../../../../testing/render';
import { overrideServices } from '../../../../testing/services';
import type { PickedFile } from '../../../services/filePicker';
import { Button } from '../../Button';
import { AttachmentTray } from './AttachmentTray';
import { useAttachments } from './useAttachments';

function TestComposer() {
  const draft = useAttachments();
  return (
    <>
      <AttachmentTray draft={draft} />
      <Button label="Files" onPress={draft.addDocuments} />
      <Button label="Send" disabled={!draft.isReady} />
    </>
  );
}

function buildFile(fileName = 'notes.txt'): PickedFile {
  const read = async () => ({ fileName, base64Content: 'QUJD', previewUri: null });
  return { fileName, read, dispose: jest.fn() };
}

function stubUpload() {
  return stubEndpoint(attachmentEndpoints.uploadAttachment, ({ attachmentId, fileName }) => ({
    id: attachmentId,
    kind: 'text' as const,
    fileName,
    mimeType: 'text/plain',
    byteCount: 3,
  }));
}

async function attachFiles(files: PickedFile[]) {
  overrideServices({ filePicker: { pickPhotos: jest.fn(), pickDocuments: async () => files } });
  await renderElement(<TestComposer />);
  await userEvent.press(screen.getByText('Files'));
}

const FIVE_FILE_NAMES = ['a.txt', 'b.txt', 'c.txt', 'd.txt', 'e.txt'];

it('uploads four files and names the limit', async () => {
  const upload = stubUpload();

  await attachFiles(FIVE_FILE_NAMES.map(buildFile));

  expect(await screen.findByText('You can attach 4 files to a message.')).toBeOnTheScreen();
  expect(upload).toHaveBeenCalledTimes(4);
});

it('disposes of every picked file, also past the limit', async () => {
  stubUpload();
  const files = FIVE_FILE_NAMES.map(buildFile);

  await attachFiles(files);

  for (const file of files) expect(file.dispose).toHaveBeenCalledTimes(1);
});

it('is not ready during an upload', async () => {
  stubEndpoint(attachmentEndpoints.uploadAttachment, () => new Promise<never>(() => {}));

  await attachFiles([buildFile()]);

  expect(await screen.findByLabelText('Uploading notes.txt')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

it('retries a failed upload under the same id', async () => {
  const upload = stubUpload().mockRejectedValueOnce(new ApiError('network_unreachable', ''));
  await attachFiles([buildFile()]);

  await userEvent.press(await screen.findByLabelText('Retry notes.txt'));

  expect(await screen.findByText('Text · 1 KB')).toBeOnTheScreen();
  expect(upload.mock.calls[1]).toEqual(upload.mock.calls[0]);
});

it('shows the cause of a refusal, without Retry', async () => {
  stubUpload().mockRejectedValue(new ApiError('attachment_encrypted', ''));

  await attachFiles([buildFile('tax.pdf')]);

  expect(await screen.findByText(/^tax.pdf: This PDF has a password/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Retry tax.pdf')).toBeNull();
});

it('is ready once an unreadable file is removed', async () => {
  await attachFiles([{ ...buildFile(), read: () => Promise.reject(new Error('EIO')) }]);
  await screen.findByText(/^notes.txt: This file is empty or damaged/);

  await userEvent.press(screen.getByLabelText('Remove notes.txt'));

  expect(screen.getByLabelText('Send')).toBeEnabled();
});
