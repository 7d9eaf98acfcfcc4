export interface LabelTables {
  labels: { id: string; owner_id: string; name: string; color: string };
  entry_labels: { entry_id: string; label_id: string };
}
