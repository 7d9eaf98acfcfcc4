import type { AuthTables } from '../auth/tables';
import type { CommentTables } from '../comments/tables';
import type { EntryTables } from '../entries/tables';
import type { FullTextTables } from '../fullText/tables';
import type { JobTables } from '../jobs/tables';
import type { LabelTables } from '../labels/tables';
import type { NotificationTables } from '../notifications/tables';
import type { PreviewTables } from '../previews/tables';
import type { RecentTables } from '../recent/tables';
import type { ShareTables } from '../shares/tables';
import type { IdempotencyTables } from './idempotency';

export type Tables = NotificationTables &
  CommentTables &
  FullTextTables &
  JobTables &
  PreviewTables &
  RecentTables &
  AuthTables &
  EntryTables &
  IdempotencyTables &
  LabelTables &
  ShareTables;
