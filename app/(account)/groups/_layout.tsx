import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { stackOptions } from '@/components/shell/stack-options';

/**
 * The router tells two groups apart only where `[groupId]` is a route's whole name. Without this
 * stack, a link from one group to another would open in the first. New Group stays out of it, in
 * `(editors)`, so that it can slide up.
 */
export default function GroupsLayout(): ReactNode {
  return <Stack screenOptions={stackOptions} />;
}
