export { GroupSettingsScreen as default } from '@/components/groups/GroupSettingsScreen';
