export * from './ViewerScreen';
