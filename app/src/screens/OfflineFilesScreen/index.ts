export * from './OfflineFilesScreen';
