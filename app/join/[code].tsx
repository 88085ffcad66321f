export { InviteLanding as default } from '@/components/groups/InviteLanding';
