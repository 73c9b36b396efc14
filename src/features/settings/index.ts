export { AboutScreen } from './AboutScreen';
export { SettingsScreen } from './SettingsScreen';
export { CannotOpen, StorageNotices } from './StorageTrouble';
