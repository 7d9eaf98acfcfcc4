import type { ShareDialog } from '@/platform/shareDialog';

export class FakeShareDialog implements ShareDialog {
  readonly sharedUrls: string[] = [];

  async shareUrl(url: string): Promise<void> {
    this.sharedUrls.push(url);
  }
}
