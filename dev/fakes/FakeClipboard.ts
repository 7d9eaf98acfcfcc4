import type { Clipboard } from '@/platform/device';

export class FakeClipboard implements Clipboard {
  text = '';

  async copyText(text: string): Promise<void> {
    this.text = text;
  }
}
