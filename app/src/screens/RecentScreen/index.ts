export * from './RecentScreen';
