export { BackupIndicator } from './components/backup-indicator';
export { BackupRows } from './components/backup-rows';
