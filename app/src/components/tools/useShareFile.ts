import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fetchFileUrl, invalidateFileLink, type StoredFile } from '../../api/fileLinks';
import { getServices } from '../../services/services';
import { showErrorToast } from '../toastStore';

interface ShareRequest {
  file: StoredFile;
  fileName: string;
  mimeType: string;
}

/** Downloads a stored file through a new link and opens the share sheet. A failure shows a toast. */
export function useShareFile(): UseMutationResult<void, Error, ShareRequest> {
  return useMutation({
    async mutationFn({ file, fileName, mimeType }: ShareRequest) {
      invalidateFileLink(file);
      const url = await fetchFileUrl(file);
      await getServices().sharing.shareFile({ fileName, mimeType, source: { url } });
    },
    onError: (error) => showErrorToast(error),
  });
}
