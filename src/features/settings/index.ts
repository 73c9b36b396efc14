export { AboutScreen } from './AboutScreen';
export { BackupScreen } from './BackupScreen';
export { RestoreScreen } from './RestoreScreen';
export { SettingsScreen } from './SettingsScreen';
