export * from './SyncTaskScreen';
