export type RecentTables = unknown;
