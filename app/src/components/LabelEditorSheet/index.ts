export * from './LabelEditorSheet';
