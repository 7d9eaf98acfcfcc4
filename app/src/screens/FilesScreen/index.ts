export * from './FilesScreen';
