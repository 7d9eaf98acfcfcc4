export * from './AddSyncTaskScreen';
