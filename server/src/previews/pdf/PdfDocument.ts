import { writeFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import { RequestError } from '../../errors';
import { getRenditionPath, readCachedJson, type RenderInput } from '../renditionCache';
import type { TextLine } from './parseTextLines';
import { readPdfLayout, readPdfTextLines, renderPdfPage, type PdfLayout } from './poppler';

const SHORTER_SIDE_PX = 1500;
const MAX_LONGER_SIDE_PX = 6000;

const queue = pLimit(3);

/** The pages of the PDF at `pdfPath`, which is `input` itself or was converted from it. */
export class PdfDocument {
  private layout?: Promise<PdfLayout>;

  constructor(
    private readonly context: ServerContext,
    private readonly input: RenderInput,
    private readonly pdfPath: string,
  ) {}

  getLayout(): Promise<PdfLayout> {
    this.layout ??= this.getCachedJson('layout.json', () =>
      readPdfLayout(this.context, this.pdfPath),
    );
    return this.layout;
  }

  getTextLines(pageIndex: number): Promise<TextLine[]> {
    return this.getCachedJson(`page-${pageIndex}.json`, () =>
      readPdfTextLines(this.context, this.pdfPath, pageIndex),
    );
  }

  getImagePath(pageIndex: number): Promise<string> {
    return this.getCachedPath(`page-${pageIndex}.jpg`, () => this.renderImage(pageIndex));
  }

  /** Returns a JPEG without caching it. */
  async renderImage(pageIndex: number): Promise<Buffer> {
    const { pageSizes } = await this.getLayout();
    const size = pageSizes[pageIndex];
    if (!size)
      throw new RequestError(
        'not_found',
        `index must be below ${pageSizes.length}, got ${pageIndex}`,
      );
    const sideRatio = Math.max(size.width / size.height, size.height / size.width);
    const sizePx = Math.min(Math.round(SHORTER_SIDE_PX * sideRatio), MAX_LONGER_SIDE_PX);
    return renderPdfPage(this.context, this.pdfPath, pageIndex, sizePx);
  }

  private getCachedPath(
    fileName: string,
    createData: () => Promise<Buffer | string>,
  ): Promise<string> {
    return getRenditionPath(this.context, this.input, {
      fileName,
      queue,
      render: async (outputPath) => writeFile(outputPath, await createData()),
    });
  }

  private async getCachedJson<Value>(
    fileName: string,
    readValue: () => Promise<Value>,
  ): Promise<Value> {
    return readCachedJson(
      await this.getCachedPath(fileName, async () => JSON.stringify(await readValue())),
    );
  }
}
