export * from './TrashScreen';
