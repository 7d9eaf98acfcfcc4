export { FocusedBackupScreen } from './FocusedBackupScreen';
