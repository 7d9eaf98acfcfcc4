import type { Preview } from '@hayloft/contract/previews';
import { requireSuccess, type TestUser } from './TestUser';

export async function fetchSignedUrl(user: TestUser, fileId: string): Promise<string> {
  return requireSuccess(await user.http.get<Preview>(`/files/${fileId}/preview`)).url;
}

/** Returns the URL of a resource of the page at `pageUrl`, such as "parts/1" or "page-images/0". */
export function getPageResourceUrl(pageUrl: string, relativePath: string): string {
  return new URL(relativePath + new URL(pageUrl).search, pageUrl).href;
}

/** Returns a CSV file whose row N starts with "Item N". */
export function createLargeCsv(rowCount: number): string {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Item ${index + 1},${index * 3},Shelf ${index % 40}`,
  );
  return rows.join('\n');
}
