import type { AuthTables } from '../auth/tables';
import type { EntryTables } from '../entries/tables';
import type { LabelTables } from '../labels/tables';
import type { ShareTables } from '../shares/tables';
import type { IdempotencyTables } from './idempotency';

export type Tables = AuthTables & EntryTables & IdempotencyTables & LabelTables & ShareTables;
