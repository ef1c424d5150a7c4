export { BackupIndicator } from './components/backup-indicator';
export { BackupKeeper } from './components/backup-keeper';
export { BackupRows } from './components/backup-rows';
export { SetupScreen } from './screens/setup-screen';
export { StatusScreen } from './screens/status-screen';
