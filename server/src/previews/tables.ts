export type PreviewTables = unknown;
