export * from './SubTabBar';
