export interface LabelTables {
  labels: { id: string; owner_id: string; name: string; name_key: string; color: string };
  entry_labels: { entry_id: string; label_id: string };
}

export type LabelRow = LabelTables['labels'];
