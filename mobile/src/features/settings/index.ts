export { SettingsScreen } from './SettingsScreen';
export { StoredDataScreen } from './StoredDataScreen';
