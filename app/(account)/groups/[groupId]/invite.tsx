export { InviteScreen as default } from '@/components/groups/InviteScreen';
