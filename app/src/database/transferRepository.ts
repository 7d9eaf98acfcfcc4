import type { UploadMetadata } from '@hayloft/contract/uploads';
import type { SqlDatabase } from '@/platform/storage';

/** One content version of a file on the server. */
export interface RemoteContent {
  fileId: string;
  revision: string;
  sha256: string;
  sizeBytes: number;
  name: string;
  mime: string;
}

export type TransferRequest =
  | { direction: 'upload'; name: string; sizeBytes: number; metadata: UploadMetadata }
  | ({ direction: 'download' } & RemoteContent);

/** An upload or a download that the user started. */
export interface Transfer {
  id: string;
  request: TransferRequest;
  status: 'pending' | 'done' | 'failed';
  error: string | null;
}

export function isUnsentUpload({ request, status }: Transfer): boolean {
  return request.direction === 'upload' && status !== 'done';
}

export async function listTransfers(database: SqlDatabase): Promise<Transfer[]> {
  const rows = await database.queryRows<Omit<Transfer, 'request'> & { request: string }>(
    'select id, request, status, error from transfers order by sequence',
  );
  return rows.map((row) => ({ ...row, request: JSON.parse(row.request) as TransferRequest }));
}

export function saveTransfer(
  database: SqlDatabase,
  { id, request, status, error }: Transfer,
): Promise<void> {
  return database.runStatement(
    `insert into transfers (id, request, status, error) values (?, ?, ?, ?)
     on conflict (id) do update
     set request = excluded.request, status = excluded.status, error = excluded.error`,
    [id, JSON.stringify(request), status, error],
  );
}

export function deleteTransfer(database: SqlDatabase, transferId: string): Promise<void> {
  return database.runStatement('delete from transfers where id = ?', [transferId]);
}
