export * from './TransfersScreen';
