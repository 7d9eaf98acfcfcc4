import type { UploadTarget } from '@/services/transfers/UserTransfers';
import { formatCount } from '@/utils/formatting';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

/** Returns a function that opens the document picker and queues the chosen files. */
export function useUploadPicker(): (target: UploadTarget) => void {
  const { platform, userTransfers } = useSession();
  const { showToast, showError } = useToast();

  async function pickAndUpload(target: UploadTarget): Promise<void> {
    const files = await platform.documentPicker.pickFiles({ allowsMultiple: !target.fileId });
    const results = await Promise.allSettled(
      files.map((file) => userTransfers.addUpload(file, target)),
    );
    const failureCount = results.filter((result) => result.status === 'rejected').length;
    if (failureCount > 0)
      showToast(`Couldn't read ${formatCount(failureCount, 'file')} on this phone`);
  }

  return (target) => void pickAndUpload(target).catch(showError);
}
