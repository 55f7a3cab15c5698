export { SettingsScreen as default } from '../../agent/settings/settings-screen.tsx';
