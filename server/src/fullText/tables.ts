export type FullTextTables = unknown;
