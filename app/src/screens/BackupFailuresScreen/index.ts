export { BackupFailuresScreen } from './BackupFailuresScreen';
