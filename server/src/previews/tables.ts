export interface PreviewTables {
  /** Has exactly one row. */
  url_signing_key: { secret: string };
}
