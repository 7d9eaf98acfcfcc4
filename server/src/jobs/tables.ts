export type JobTables = unknown;
