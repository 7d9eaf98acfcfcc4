export * from './BackupScreen';
