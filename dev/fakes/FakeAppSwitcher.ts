import type { AppSwitcher } from '@/platform/security';

export class FakeAppSwitcher implements AppSwitcher {
  isPreviewHidden = false;

  async setPreviewHidden(isHidden: boolean): Promise<void> {
    this.isPreviewHidden = isHidden;
  }
}
