export * from './SyncTaskList';
