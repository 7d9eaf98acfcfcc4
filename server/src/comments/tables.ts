export type CommentTables = unknown;
