export * from './FolderBrowser';
