export * from './SharedScreen';
