export interface FullTextTables {
  /** The words of a document or a transcript. A trigger deletes the row with its content. */
  content_texts: {
    storage_key: string;
    search_vector: string;
  };
}
