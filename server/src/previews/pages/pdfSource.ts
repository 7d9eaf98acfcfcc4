import { encodeWebp } from '../imageEncoding';
import type { TextLine } from '../pdf/parseTextLines';
import type { PdfDocument } from '../pdf/PdfDocument';
import type { PdfLayout } from '../pdf/poppler';
import { compileTemplate } from '../../html/compileTemplate';
import type { PageSource } from './PageSource';

const renderPages = compileTemplate<PdfLayout & { firstPart: string }>(`
<main class="pages">
<% for (const [index, { width, height }] of it.pageSizes.entries()) { %>
<section data-part="<%= index %>" aria-label="Page <%= index + 1 %>" style="aspect-ratio: <%= width %> / <%= height %>"><%~ index === 0 ? it.firstPart : '' %></section>
<p aria-hidden="true"><%= index + 1 %> of <%= it.pageCount %></p>
<% } %>
<% if (it.pageCount > it.pageSizes.length) { %>
<p class="notice">The preview ends here. Download the file to read the rest.</p>
<% } %>
</main>`);

/** Invisible text lies above the image, for selecting, copying and screen readers. */
const renderPage = compileTemplate<{ imageUrl: string; viewBox: string; lines: TextLine[] }>(`\
<img src="<%= it.imageUrl %>" alt="">
<svg role="presentation" viewBox="<%= it.viewBox %>">
<% for (const { text, x, y, width, height } of it.lines) { %>
<text x="<%= x.toFixed(1) %>" y="<%= (y + height * 0.8).toFixed(1) %>" font-size="<%= (height * 0.85).toFixed(1) %>" textLength="<%= width.toFixed(1) %>"><%= text %></text>
<% } %>
</svg>`);

export async function createPdfSource(document: PdfDocument): Promise<PageSource> {
  const layout = await document.getLayout();

  async function getImageUrl(index: number, token: string | null): Promise<string> {
    if (token) return `page-images/${index}?${new URLSearchParams({ token })}`;
    const image = await encodeWebp(await document.renderImage(index));
    return `data:image/webp;base64,${image.toString('base64')}`;
  }

  return {
    partCount: layout.pageSizes.length,
    renderBody: (firstPart) => renderPages({ ...layout, firstPart }),
    async renderPart(index, token) {
      const size = layout.pageSizes[index];
      return renderPage({
        imageUrl: await getImageUrl(index, token),
        viewBox: `0 0 ${size?.width} ${size?.height}`,
        lines: await document.getTextLines(index),
      });
    },
  };
}
