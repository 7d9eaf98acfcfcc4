import pLimit from 'p-limit';
import { logError } from '@/utils/errors';
import { Timer } from '@/utils/Timer';
import type { SessionCore } from '../createSessionCore';
import { FORMAT_VERSION, getListingId } from './manifests';
import { getProviderUri } from './providerStorage';
import { publishListing } from './publishListing';
import { getShardId, publishOfflineCopies } from './publishOfflineCopies';

const PUBLISH_DELAY_MS = 2000;
/** Exists while no change waits to be published. A launch without it compares every manifest. */
const MARKER_FILE_NAME = `current-v${FORMAT_VERSION}`;

type ContentPublisherOptions = Pick<
  SessionCore,
  'platform' | 'catalog' | 'metadataCache' | 'offlineIndex' | 'lifetime'
>;

/** Keeps the file providers' manifests equal to the cached listings and the offline copies. */
export class ContentPublisher {
  private readonly dirtyListingIds = new Set<string>();
  private readonly dirtyShardIds = new Set<string>();
  private readonly runExclusively = pLimit(1);
  private readonly markerUri: string;
  private needsFullScan = true;
  private readonly publicationTimer: Timer;

  constructor(private readonly options: ContentPublisherOptions) {
    this.publicationTimer = new Timer(options.platform.clock);
    this.markerUri = getProviderUri(options.platform, MARKER_FILE_NAME);
  }

  async start(): Promise<void> {
    const { platform, catalog, metadataCache, offlineIndex, lifetime } = this.options;
    this.needsFullScan = (await platform.fileSystem.getFileSize(this.markerUri)) === null;
    if (this.needsFullScan) this.schedulePublication();

    lifetime.addCleanup(() => this.publishChanges());
    lifetime.addCleanup(
      metadataCache.changes.subscribe((listKey) => {
        if (this.markListingDirty(listKey)) this.schedulePublication();
      }),
    );
    lifetime.addCleanup(
      offlineIndex.changes.subscribe((entries) => {
        for (const { id } of entries) this.dirtyShardIds.add(getShardId(id));
        if (entries.length > 0) this.schedulePublication();
      }),
    );
    lifetime.addCleanup(
      // Timers stop in the background, which is when the user opens the file browser.
      platform.lifecycle.subscribe((state) => {
        if (state !== 'active') void catalog.flushCache().then(() => this.publishChanges());
      }),
    );
  }

  /** Publishes the waiting changes now, unless the session has ended. Never rejects. */
  publishChanges(): Promise<void> {
    this.publicationTimer.cancelCallback();
    return this.runExclusively(() => this.writeManifests()).catch((error: unknown) => {
      this.needsFullScan = true;
      logError(error);
    });
  }

  private schedulePublication(): void {
    const { fileSystem, lifecycle } = this.options.platform;
    if (this.publicationTimer.isPending) return;
    fileSystem.deleteFile(this.markerUri).catch(logError);
    if (lifecycle.getState() !== 'active') void this.publishChanges();
    else this.publicationTimer.scheduleCallback(PUBLISH_DELAY_MS, () => this.publishChanges());
  }

  private async writeManifests(): Promise<void> {
    const { platform, lifetime } = this.options;
    if (lifetime.signal.aborted) return;
    if (this.needsFullScan) await this.markEverythingDirty();

    const results = [await publishOfflineCopies(this.options, takeValues(this.dirtyShardIds))];
    for (const listingId of takeValues(this.dirtyListingIds)) {
      if (lifetime.signal.aborted) return;
      results.push(await publishListing(this.options, listingId));
    }
    if (results.includes(true)) await platform.fileProvider.signalChange();

    await platform.fileSystem.createDirectory(getProviderUri(platform));
    if (this.dirtyListingIds.size + this.dirtyShardIds.size === 0)
      await platform.fileSystem.writeText(this.markerUri, '');
  }

  private async markEverythingDirty(): Promise<void> {
    const { platform, metadataCache, offlineIndex } = this.options;
    const listPublishedNames = (directoryName: string): Promise<string[]> =>
      platform.fileSystem.listNames(getProviderUri(platform, directoryName));

    for (const listingId of await listPublishedNames('listings'))
      this.dirtyListingIds.add(listingId);
    for (const name of await listPublishedNames('offline'))
      this.dirtyShardIds.add(getShardId(name));
    for (const { listKey } of await metadataCache.listHeaders()) this.markListingDirty(listKey);
    await offlineIndex.waitUntilLoaded();
    for (const { entry } of offlineIndex.listRecords())
      this.dirtyShardIds.add(getShardId(entry.id));
    this.needsFullScan = false;
  }

  /** Returns false for a list that the providers do not show. */
  private markListingDirty(listKey: string): boolean {
    const listingId = getListingId(listKey);
    if (listingId !== null) this.dirtyListingIds.add(listingId);
    return listingId !== null;
  }
}

function takeValues(set: Set<string>): string[] {
  const values = [...set];
  set.clear();
  return values;
}
