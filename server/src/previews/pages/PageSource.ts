/**
 * The content of the universal viewer for one file. The page has an empty `data-part` element for
 * each part (a PDF page, a run of rows or of text), which its script fills near the viewport.
 */
export interface PageSource {
  partCount: number;
  /** `firstPart` is the HTML of part 0, which is visible without a second request. */
  renderBody(firstPart: string): string;
  /** Images are linked with `token`, or embedded when it is null. */
  renderPart(index: number, token: string | null): Promise<string>;
}
