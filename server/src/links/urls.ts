import type { Config } from '../config';

/** Returns the URL of the link's page or, with `resource`, of a file's content or thumbnail. */
export function getLinkUrl(
  config: Config,
  token: string,
  query: { item?: string; cursor?: string } = {},
  resource?: 'content' | 'thumbnail',
): string {
  const url = new URL([config.publicUrl, 's', token, resource].filter(Boolean).join('/'));
  url.search = new URLSearchParams(query).toString();
  return url.href;
}
