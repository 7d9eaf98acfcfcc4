import { hash } from 'node:crypto';
import type { Preview } from '@hayloft/contract/previews';
import { compileTemplate } from '../../html/compileTemplate';
import { LINK_PAGE_STYLES } from './pageStyles';

/** Allows no script, and no request to another server. */
export const LINK_PAGE_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'none'",
  "object-src 'none'",
  `style-src 'sha256-${hash('sha256', LINK_PAGE_STYLES, 'base64')}'`,
  "form-action 'self'",
  "base-uri 'none'",
].join('; ');

export interface PageEntry {
  name: string;
  url: string;
  isFolder: boolean;
  detail: string;
  thumbnailUrl: string | null;
}

interface EntryPage {
  title: string;
  ancestors: { name: string; url: string }[];
}

function compilePage<Data extends { title: string }>(main: string): (data: Data) => string {
  return compileTemplate<Data>(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title><%= it.title %> · Hayloft</title>
<style>${LINK_PAGE_STYLES}</style>
<header>
  <svg viewBox="0 0 1024 1024" aria-hidden="true">
    <rect width="1024" height="1024" rx="232" fill="#f4c542"/>
    <path fill="#2a2823" fill-rule="evenodd" d="M512 216 716 310 796 492H756V780H268V492H228L308 310ZM440 468V400a72 72 0 0 1 144 0v68ZM372 536H480l34 38H652V728H372Z"/>
  </svg>
  Hayloft
</header>
<% if (it.ancestors?.length) { %>
<nav aria-label="Folders">
  <% for (const folder of it.ancestors) { %><a href="<%= folder.url %>"><%= folder.name %></a> › <% } %>
</nav>
<% } %>
<main>${main}</main>`);
}

export const renderMessagePage = compilePage<{ title: string; message: string }>(`
<div class="card notice dialog"><h1><%= it.title %></h1><p><%= it.message %></p></div>`);

export const renderPasswordPage = compilePage<{ title: string; url: string; error?: string }>(`
<form class="card notice dialog" method="post" action="<%= it.url %>">
  <h1><%= it.title %></h1>
  <p>Ask the person who sent it to you.</p>
  <label>Password <input type="password" name="password" autocomplete="off" required autofocus></label>
  <% if (it.error) { %><p role="alert"><%= it.error %></p><% } %>
  <button class="button">Open</button>
</form>`);

export const renderFilePage = compilePage<
  EntryPage & { detail: string; downloadUrl: string; preview: Preview | null }
>(`
<div class="heading">
  <div><h1><%= it.title %></h1><p><%= it.detail %></p></div>
  <a class="button" href="<%= it.downloadUrl %>">Download</a>
</div>
<% if (!it.preview) { %>
<div class="card notice"><strong>No preview</strong><p>Download this file to open it.</p></div>
<% } else if (it.preview.type === 'image') { %>
<img class="preview" src="<%= it.preview.url %>" alt="<%= it.title %>">
<% } else if (it.preview.type === 'video') { %>
<video class="preview" src="<%= it.preview.url %>" controls playsinline preload="metadata"></video>
<% } else if (it.preview.type === 'audio') { %>
<audio class="preview" src="<%= it.preview.url %>" controls preload="metadata"></audio>
<% } else { %>
<iframe class="preview" src="<%= it.preview.url %>" title="Preview"></iframe>
<% } %>`);

export const renderFolderPage = compilePage<
  EntryPage & { entries: PageEntry[]; nextPageUrl: string | null }
>(`
<h1><%= it.title %></h1>
<% if (it.entries.length === 0) { %><p class="card notice">This folder is empty</p><% } %>
<ul>
<% for (const entry of it.entries) { %>
  <li><a class="card" href="<%= entry.url %>">
    <span class="tile" aria-hidden="true">
      <% if (entry.isFolder) { %>
      <svg class="folder" viewBox="0 0 24 24"><path d="M3 5h6l2 2.5h10V19H3z"/></svg>
      <% } else { %>
      <svg viewBox="0 0 24 24"><path d="M13 3H5v18h14V9zv6h6"/></svg>
      <% } %>
      <% if (entry.thumbnailUrl) { %><img src="<%= entry.thumbnailUrl %>" alt="" loading="lazy"><% } %>
    </span>
    <span><strong><%= entry.name %></strong> <small><%= entry.detail %></small></span>
  </a></li>
<% } %>
</ul>
<% if (it.nextPageUrl) { %><a class="button" href="<%= it.nextPageUrl %>">Next page</a><% } %>`);
