export { BackupRefusal, MAX_BACKUP_MB } from './backupFile';
export { type Backup, readBackup } from './readBackup';
export { incompleteMonths, writeBackup } from './writeBackup';
