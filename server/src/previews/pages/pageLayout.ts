import { hash } from 'node:crypto';
import { MIB } from '@hayloft/contract/limits';
import { compileTemplate } from '../../html/compileTemplate';
import { PAGE_SCRIPT } from './pageScript';
import type { PageSource } from './PageSource';
import { PAGE_STYLES } from './pageStyles';

/** A phone's web view holds the whole offline page in memory. */
const MAX_OFFLINE_PAGE_BYTES = 64 * MIB;

/** Allows no script but PAGE_SCRIPT, and no request to another server. */
export const PAGE_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${hash('sha256', PAGE_SCRIPT, 'base64')}'`,
  "style-src 'unsafe-inline'",
  "img-src 'self' data:",
  "connect-src 'self'",
  "base-uri 'none'",
].join('; ');

const PAGE_START = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<meta http-equiv="Content-Security-Policy" content="${PAGE_SECURITY_POLICY}">
<title>Preview</title>
<style>${PAGE_STYLES}</style>`;

const PAGE_END = `<script>${PAGE_SCRIPT}</script>`;

const renderBody = compileTemplate<{ mode: 'online' | 'offline'; content: string }>(`
<body data-mode="<%= it.mode %>">
<%~ it.content %>
<p id="load-failure" role="alert" hidden>
<% if (it.mode === 'online') { %>
Couldn't load this part. Check your connection, or open the file again.
<% } else { %>
The offline preview ends here. Choose Open in to read the rest.
<% } %>
</p>`);

const renderMessage = compileTemplate<{ title: string; message: string; reloads?: boolean }>(`
<% if (it.reloads) { %><meta http-equiv="refresh" content="1"><% } %>
<main class="message"><h1><%= it.title %></h1><p><%= it.message %></p></main>`);

export async function renderOnlinePage(source: PageSource, token: string): Promise<string> {
  const firstPart = source.partCount > 0 ? await source.renderPart(0, token) : '';
  const content = source.renderBody(firstPart);
  return PAGE_START + renderBody({ mode: 'online', content }) + PAGE_END;
}

/** Yields one HTML file that embeds the parts, and so makes no request. */
export async function* renderOfflinePage(source: PageSource): AsyncGenerator<string> {
  const firstPart = source.partCount > 0 ? await source.renderPart(0, null) : '';
  yield PAGE_START + renderBody({ mode: 'offline', content: source.renderBody(firstPart) });

  let byteCount = 0;
  for (let index = 0; index < source.partCount && byteCount < MAX_OFFLINE_PAGE_BYTES; index++) {
    const part = index === 0 ? firstPart : await source.renderPart(index, null);
    byteCount += Buffer.byteLength(part);
    // The file's text is escaped within a part, so it cannot close this element.
    yield `<script type="text/html" id="part-${index}">${part}</script>\n`;
  }
  yield PAGE_END;
}

export function renderPendingPage(): string {
  const message = 'A large file can take a minute or two.';
  return PAGE_START + renderMessage({ title: 'Preparing the preview…', message, reloads: true });
}

export function renderErrorPage(message: string): string {
  return PAGE_START + renderMessage({ title: 'No preview', message });
}
