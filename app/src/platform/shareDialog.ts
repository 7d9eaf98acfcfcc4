export interface ShareDialog {
  shareUrl(url: string): Promise<void>;
}
