import type { Generated } from 'kysely';

export interface CommentTables {
  comments: {
    id: Generated<string>;
    sequence: Generated<number>;
    entry_id: string;
    author_id: string;
    body: string;
    created_at: Generated<Date>;
  };
}
