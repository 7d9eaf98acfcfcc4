import pLimit from 'p-limit';
import type { PickedFile } from '@/platform/files';
import { UserFacingError } from '@/utils/errors';
import { sanitizeName } from '@/utils/sanitizeName';
import type { Session } from '../createSession';
import { createStagingUri } from '../transfers/createStagingUri';

export interface IncomingShare {
  /** The files that are not yet in the transfer queue. */
  files: PickedFile[];
  unreadableCount: number;
}

/** Takes the files that other apps share to this one into the transfer queue. */
export class IncomingShares {
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly session: Pick<Session, 'platform' | 'directories' | 'userTransfers'>,
  ) {}

  /** Empties the inbox into the staging directory. Returns null when nothing was shared. */
  takeShare(): Promise<IncomingShare | null> {
    const { shareInbox } = this.session.platform;
    return this.runExclusively(async () => {
      if (!shareInbox.hasShare()) return null;
      try {
        const sharedFiles = await shareInbox.readFiles();
        if (sharedFiles.length === 0)
          throw new UserFacingError('Hayloft can save files, but not text or links');
        const results = await Promise.allSettled(sharedFiles.map((file) => this.stageFile(file)));
        const files = results.flatMap((result) =>
          result.status === 'fulfilled' ? result.value : [],
        );
        return { files, unreadableCount: sharedFiles.length - files.length };
      } finally {
        shareInbox.clearShare();
      }
    });
  }

  /** After a failure, another call queues only the remaining files. */
  uploadShare(share: IncomingShare, parentId: string): Promise<void> {
    return this.runExclusively(async () => {
      for (const file of [...share.files]) {
        await this.session.userTransfers.addUpload(file, { parentId });
        share.files.shift();
      }
    });
  }

  /** Deletes the staged copies that were not queued. */
  discardShare(share: IncomingShare): Promise<void> {
    return this.runExclusively(async () => {
      for (const { uri } of share.files) await this.session.platform.fileSystem.deleteFile(uri);
    });
  }

  private async stageFile(file: PickedFile): Promise<PickedFile> {
    const { platform, directories } = this.session;
    const uri = await createStagingUri(platform, directories.staging);
    await platform.fileSystem.moveFile(file.uri, uri);
    return { uri, name: sanitizeName(file.name) };
  }
}
