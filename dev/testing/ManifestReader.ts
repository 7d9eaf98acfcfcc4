import type {
  ListingManifest,
  OfflineManifest,
  PageManifest,
  StateManifest,
} from '@/services/fileProvider/manifests';
import { joinUri } from '@/utils/uris';
import type { FakePlatform } from '../fakes/createFakePlatform';

/** Reads the published files by the paths and the format version that the native providers use. */
export class ManifestReader {
  constructor(private readonly platform: FakePlatform) {}

  isUnlocked(): boolean {
    const interval = this.readState()?.unlockInterval;
    const timeMs = this.platform.clock.getTime();
    return interval ? interval.startMs <= timeMs && timeMs <= interval.endMs : false;
  }

  readState(): StateManifest | null {
    return this.readManifest('state.json');
  }

  /** Returns null when the listing is not published, and throws when one of its pages is missing. */
  listNames(listingId: string): string[] | null {
    const index = this.readManifest<ListingManifest>(`listings/${listingId}/index.json`);
    if (!index) return null;
    return index.pageNames.flatMap((pageName) => {
      const page = this.readManifest<PageManifest>(`listings/${listingId}/${pageName}`);
      if (!page) throw new Error(`Page ${pageName} of listing ${listingId} is missing`);
      return page.entries.map((entry) => entry.name);
    });
  }

  readOfflineCopy(fileId: string): string | null {
    const shard = this.readManifest<OfflineManifest>(`offline/${fileId.slice(0, 2)}.json`);
    const copy = shard?.copies[fileId];
    if (!copy) return null;
    const text = this.readText(copy.path);
    if (text === null) throw new Error(`Published path ${copy.path} does not exist`);
    return text;
  }

  private readManifest<Manifest>(path: string): Manifest | null {
    const manifest = JSON.parse(this.readText(`provider/${path}`) ?? 'null');
    return manifest?.formatVersion === 1 ? manifest : null;
  }

  private readText(path: string): string | null {
    const { fileSystem, sharedDirectory } = this.platform;
    const bytes = fileSystem.files.get(joinUri(sharedDirectory, ...path.split('/')));
    return bytes ? new TextDecoder().decode(bytes) : null;
  }
}
