export * from './OfflineMark';
