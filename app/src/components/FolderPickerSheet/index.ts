export * from './FolderPickerSheet';
