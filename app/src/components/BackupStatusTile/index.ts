export { BackupStatusTile } from './BackupStatusTile';
